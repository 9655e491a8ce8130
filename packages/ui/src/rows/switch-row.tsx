import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { haptics } from '../feedback/haptics.ts';
import { corners, MOTION_MS } from '../theme/tokens.ts';
import { themedStyles } from '../theme/use-palette.ts';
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
  return (
    <TouchableRipple role="switch" aria-checked={value} disabled={disabled} onPress={toggle}>
      <ListRow {...content} trailing={<SwitchPicture isOn={value} faded={disabled} />} />
    </TouchableRipple>
  );
}

const SLIDE = { transitionProperty: 'transform', transitionDuration: MOTION_MS } as const;

/** Only a drawing: a real switch inside the row would take the keyboard's focus and do nothing. */
function SwitchPicture({ isOn, faded }: { isOn: boolean; faded?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn, faded && styles.faded]}>
      <Animated.View style={[styles.knob, isOn && styles.knobOn, !useReducedMotion() && SLIDE]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: corners.round, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.action.strong },
  faded: { opacity: 0.4 },
  knob: { width: 24, height: 24, borderRadius: corners.round, backgroundColor: palette.onStrong },
  knobOn: { transform: [{ translateX: 20 }] },
}));
