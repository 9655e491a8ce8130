import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { space } from '../theme/tokens.ts';
import { Field, type FieldProps } from './field.tsx';
import { useBoxStyles } from './internal/box-styles.ts';

interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  text?: string | null;
  /** A second line under the choice. */
  detail?: string;
  placeholder: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  text,
  detail,
  placeholder,
  icon,
  leading,
  onPress,
  ...field
}: PickerFieldProps) {
  const box = useBoxStyles();
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...field}>
      <TouchableRipple
        role="button"
        aria-label={`${field.label}: ${text ?? placeholder}`}
        borderless
        onPress={open}
        style={[box.box, !!field.error && box.wrong]}
      >
        <View style={box.content}>
          {icon ? <Icon name={icon} /> : leading}
          <View style={styles.words}>
            <Text ink={text ? 'plain' : 'quiet'} numberOfLines={2}>
              {text ?? placeholder}
            </Text>
            {!!detail && (
              <Text variant="caption" ink="quiet" numberOfLines={1}>
                {detail}
              </Text>
            )}
          </View>
          <Icon name="chevron-down" />
        </View>
      </TouchableRipple>
    </Field>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: space.sm },
});
