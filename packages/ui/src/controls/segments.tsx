import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Text } from '../content/text.tsx';
import { haptics } from '../feedback/haptics.ts';
import { corners, space, TARGET_SIZE } from '../theme/tokens.ts';
import { themedStyles } from '../theme/use-palette.ts';

interface SegmentsProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice between two or three short options. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const choose = (chosen: Value) => {
    haptics.select();
    onChange(chosen);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={selected}
            borderless
            onPress={() => choose(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" ink={selected ? 'action' : 'quiet'} align="center">
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: corners.control,
    backgroundColor: palette.neutral.tint,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    padding: space.sm,
    borderRadius: corners.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.action.strong, backgroundColor: palette.card },
}));
