import { Children, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../theme/tokens.ts';

/** Puts a chip near the middle of a phone. */
const ROOM_BEFORE_CHOSEN = 128;

interface ChipStripProps {
  /** The chip to keep in view. */
  chosenIndex?: number;
  children: ReactNode;
}

/** One line of chips that scrolls sideways, out to the edges of a padded screen. */
export function ChipStrip({ chosenIndex = 0, children }: ChipStripProps) {
  const strip = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [starts, setStarts] = useState<Record<number, number>>({});
  const chosenStart = starts[chosenIndex] ?? 0;

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, chosenStart - ROOM_BEFORE_CHOSEN), animated });
  }, [chosenStart, animated]);

  function noteStart(index: number, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setStarts((known) => ({ ...known, [index]: layout.x }));
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {Children.map(children, (chip, index) => (
        <View onLayout={(event) => noteStart(index, event)}>{chip}</View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
