import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { childColors, corners, fonts } from '../theme/tokens.ts';
import { usePalette } from '../theme/use-palette.ts';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  /** A child's colour. Adults have none. */
  colorIndex?: number;
  size?: number;
}

/** A photo's signature changes with every reply, while the file at its path does not. */
const withoutSignature = (url: string) => url.split('?')[0];

/** Always beside the person's name, so hidden from screen readers. */
export function Avatar({ name, photoUrl, colorIndex, size = 44 }: AvatarProps) {
  const palette = usePalette();
  const isChild = colorIndex !== undefined;
  const { strong, tint } = isChild ? childColors(palette, colorIndex) : palette.action;
  const [initial = ''] = name.trim();
  const ring = isChild && !!photoUrl && { borderWidth: 2, borderColor: strong };

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tint }, ring]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: strong, fontSize: size * 0.44 }]}
      >
        {initial.toUpperCase()}
      </Text>
      {!!photoUrl && (
        <Image
          alt=""
          source={{ uri: photoUrl, cacheKey: withoutSignature(photoUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export async function forgetPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    overflow: 'hidden',
  },
  initial: { fontFamily: fonts.extraBold },
});
