import { Switch, TouchableRipple } from 'react-native-paper';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../feedback/haptics.ts';
import { ListRow, type RowContent } from './list-row.tsx';

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Say why in the subtitle. */
  disabled?: boolean;
}

/** The whole row is the switch, which gives a thumb more to hit and a screen reader one stop. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps) {
  const toggle = () => {
    haptics.select();
    onChange(!value);
  };
  // Touches go to the row, but a keyboard can still stop here.
  const control = (
    <View aria-hidden style={styles.untouchable}>
      <Switch value={value} disabled={disabled} onValueChange={toggle} />
    </View>
  );
  return (
    <TouchableRipple role="switch" aria-checked={value} disabled={disabled} onPress={toggle}>
      <ListRow {...content} trailing={control} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
