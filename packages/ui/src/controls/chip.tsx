import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { haptics } from '../feedback/haptics.ts';
import { corners, TARGET_SIZE } from '../theme/tokens.ts';
import { themedStyles } from '../theme/use-palette.ts';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a shortcut. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  /** Shares a row equally with its neighbours, as weekdays do. */
  grow?: boolean;
  'aria-label'?: string;
}

export function Chip(props: ChipProps) {
  const {
    label,
    onPress,
    role = 'button',
    selected = false,
    disabled,
    icon,
    leading,
    grow,
  } = props;
  const styles = useStyles();
  const ink = selected ? 'onStrong' : 'plain';
  const press = () => {
    haptics.select();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        grow && styles.grow,
        (pressed || disabled) && styles.faded,
      ]}
    >
      <View
        style={[
          styles.chip,
          !grow && styles.padded,
          !!leading && styles.led,
          selected && styles.selected,
        ]}
      >
        {icon ? <Icon name={icon} size={18} ink={ink} /> : leading}
        <Text
          variant="label"
          ink={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={grow ? 1.3 : 2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  grow: { flex: 1 },
  faded: { opacity: 0.5 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  padded: { paddingLeft: 14, paddingRight: 14 },
  led: { paddingLeft: 6 },
  selected: { borderColor: palette.action.strong, backgroundColor: palette.action.strong },
  label: { flexShrink: 1 },
}));
