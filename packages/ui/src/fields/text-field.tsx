import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '../content/icon.tsx';
import { space, textStyles } from '../theme/tokens.ts';
import { themedStyles, usePalette } from '../theme/use-palette.ts';
import { Field, type FieldProps } from './field.tsx';
import { useBoxStyles } from './internal/box-styles.ts';

type InputProps = Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
>;

interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, icon, onChange, ...input }: TextFieldProps) {
  const palette = usePalette();
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[box.box, box.content, focused && box.focused, !!error && box.wrong]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          // iOS brings a multiline field above the keyboard only if it doesn't scroll itself.
          scrollEnabled={false}
          placeholderTextColor={palette.quietText}
          cursorColor={palette.action.strong}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.tall]}
          {...input}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
}));
