import { StyleSheet, View } from 'react-native';
import { corners, space, type Tone } from '../theme/tokens.ts';
import { usePalette } from '../theme/use-palette.ts';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in a word or two. A live one has a dot. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { strong, tint } = usePalette()[tone];
  return (
    <View style={styles.snug}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} ink={tone} />}
        {!icon && tone === 'live' && <View style={[styles.dot, { backgroundColor: strong }]} />}
        <Text variant="small" ink={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snug: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.control,
  },
  dot: { width: 7, height: 7, borderRadius: corners.round },
  label: { flexShrink: 1 },
});
