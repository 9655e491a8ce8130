import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/tokens.ts';
import { type Ink, useInk, usePalette } from '../theme/use-palette.ts';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** For loading with the app's other fonts, so that icons don't pop in. */
export const iconFont = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration, hidden from screen readers: the text or control around it carries the meaning. */
export function Icon({ name, size = 22, ink = 'quiet' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useInk(ink)} />;
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'action', size = 40 }: IconTileProps) {
  const backgroundColor = usePalette()[tone].tint;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
