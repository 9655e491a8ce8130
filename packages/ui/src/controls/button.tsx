import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Column } from '../layout/flow.tsx';
import { corners, type Palette, space, TARGET_SIZE, type Tone } from '../theme/tokens.ts';
import { type Ink, useInk, usePalette } from '../theme/use-palette.ts';

type ButtonKind = 'filled' | 'tinted' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  kind?: ButtonKind;
  tone?: Tone;
  icon?: IconName;
  /** For a driver's next step. */
  large?: boolean;
  /** Shows a spinner, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why above it. */
  disabledReason?: string | null;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  /** Where the label alone doesn't say what the button acts on. */
  'aria-label'?: string;
}

const NO_FILL = 'transparent';

function lookOf(kind: ButtonKind, tone: Tone, disabled: boolean, palette: Palette) {
  const look = (ink: Ink, fill: string, edge = fill) => ({ ink, fill, edge });
  if (kind === 'text') return look(disabled ? 'quiet' : tone, NO_FILL);
  if (disabled) return look('quiet', palette.border);
  const { strong, tint } = palette[tone];
  // A tint is close to the ground's colour, so a faint edge sets it off.
  return kind === 'filled' ? look('onStrong', strong) : look(tone, tint, `${strong}33`);
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    kind = 'filled',
    tone = 'action',
    icon,
    large,
    busy,
    disabledReason,
  } = props;
  const disabled = !!props.disabled || !!disabledReason;
  const { ink, fill, edge } = lookOf(kind, tone, disabled, usePalette());
  const inkColor = useInk(ink);

  return (
    <Column gap="sm" grow={props.grow}>
      {!!disabledReason && (
        <Text variant="caption" ink="quiet" align="center">
          {disabledReason}
        </Text>
      )}
      <TouchableRipple
        role="button"
        aria-label={props['aria-label'] ?? label}
        aria-busy={busy}
        borderless
        disabled={disabled || busy}
        onPress={() => onPress()}
        rippleColor={`${inkColor}29`}
        style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
      >
        <View style={[styles.content, large && styles.large]}>
          {busy && <ActivityIndicator aria-hidden color={inkColor} />}
          {!busy && icon && <Icon name={icon} size={large ? 26 : 20} ink={ink} />}
          <Text
            variant={large ? 'heading' : 'strong'}
            role={undefined}
            ink={ink}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corners.control, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
});
