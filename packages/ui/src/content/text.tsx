import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textStyles } from '../theme/tokens.ts';
import { type Ink, useInk } from '../theme/use-palette.ts';

export type TextVariant = keyof typeof textStyles;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  align?: 'center' | 'right';
  /** Takes the rest of a row, and wraps inside it. */
  grow?: boolean;
}

/** Text follows the phone's text size up to double. What is large already grows less. */
const maxScaleOf = (variant: TextVariant) => (textStyles[variant].fontSize > 20 ? 1.4 : 2);

export function Text({ variant = 'body', ink = 'plain', align, grow, style, ...rest }: TextProps) {
  const color = useInk(ink);
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[textStyles[variant], { color, textAlign: align }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
