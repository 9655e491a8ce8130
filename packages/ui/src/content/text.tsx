import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement.ts';
import { useTextScale } from '../theme/text-scale.tsx';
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
  /** At the usual text size. Larger text gets more lines, to show about as many words. */
  numberOfLines?: number;
}

/** What is large already grows less with the phone's text size. */
const OWN_LIMITS: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.4, heading: 1.7 };

export function Text({
  variant = 'body',
  ink = 'plain',
  align,
  grow,
  announced,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps) {
  const color = useInk(ink);
  const around = useTextScale();
  const limit = Math.min(around.limit, maxFontSizeMultiplier ?? OWN_LIMITS[variant] ?? Infinity);
  const growth = Math.max(1, Math.min(around.scale, limit));
  useAnnouncement(announced && typeof rest.children === 'string' ? rest.children : null);
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={limit}
      numberOfLines={numberOfLines && Math.floor(numberOfLines * growth)}
      style={[textStyles[variant], { color, textAlign: align }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
