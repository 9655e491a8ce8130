import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement.ts';
import { textStyles } from '../theme/tokens.ts';
import { type Ink, useInk } from '../theme/use-palette.ts';

export type TextVariant = keyof typeof textStyles;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  align?: 'center' | 'right';
  /** Takes the rest of a row, and wraps inside it. */
  grow?: boolean;
  /** A screen reader says it unasked, and again when it changes. The text must be one string. */
  announced?: boolean;
}

/** Text follows the phone's text size up to double. What is large already grows less. */
const maxScaleOf = (variant: TextVariant) => (textStyles[variant].fontSize > 20 ? 1.4 : 2);

export function Text({
  variant = 'body',
  ink = 'plain',
  align,
  grow,
  announced,
  style,
  ...rest
}: TextProps) {
  const color = useInk(ink);
  useAnnouncement(announced && typeof rest.children === 'string' ? rest.children : null);
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[textStyles[variant], { color, textAlign: align }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
