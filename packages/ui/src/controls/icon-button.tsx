import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName, IconTile } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Column } from '../layout/flow.tsx';
import { PINNED_TEXT_LIMIT } from '../theme/text-scale.tsx';
import { corners, shadows, space, TARGET_SIZE, type Tone } from '../theme/tokens.ts';
import { type Ink, themedStyles } from '../theme/use-palette.ts';

interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface IconButtonProps extends IconAction {
  ink?: Ink;
  /** On a disc of its own, as over a map. */
  raised?: boolean;
  /** Marks something new. Say so in the label too. */
  dot?: boolean;
}

/** Its label is for screen readers. */
export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  ink = 'plain',
  raised,
  dot,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, raised && styles.raised]}
    >
      <View>
        <Icon name={icon} size={24} ink={disabled ? 'quiet' : ink} />
        {dot && <View style={styles.dot} />}
      </View>
    </TouchableRipple>
  );
}

/** An icon over its label. Several share a row equally. */
export function ActionTile({ icon, label, onPress, disabled, tone }: IconAction & { tone?: Tone }) {
  const styles = useStyles();
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Column gap="xs" align="center">
        <IconTile icon={icon} tone={disabled ? 'neutral' : tone} size={TARGET_SIZE} />
        <Text
          variant="small"
          ink={disabled ? 'quiet' : 'plain'}
          align="center"
          maxFontSizeMultiplier={PINNED_TEXT_LIMIT}
        >
          {label}
        </Text>
      </Column>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  raised: { backgroundColor: palette.card, boxShadow: shadows.card },
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 12,
    height: 12,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.action.strong,
  },
  tile: { flex: 1, paddingVertical: space.xs, borderRadius: corners.control },
}));
