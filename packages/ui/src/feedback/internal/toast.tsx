import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../content/text.tsx';
import { PINNED_TEXT_LIMIT } from '../../theme/text-scale.tsx';
import { corners, space } from '../../theme/tokens.ts';

const LEAST_MS = 3000;
const MS_PER_CHARACTER = 80;
const HEADER_ROOM = 68;

/** Under the header, where no keyboard hides it and it hides no footer. Touches pass through. */
export function Toast({ message, onDone }: { message: string; onDone: () => void }) {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Snackbar
        visible
        duration={Math.max(LEAST_MS, message.length * MS_PER_CHARACTER)}
        onDismiss={onDone}
        accessibilityLiveRegion="none"
        pointerEvents="none"
        wrapperStyle={{ top: top + HEADER_ROOM }}
        style={styles.toast}
      >
        <Text
          announced
          variant="label"
          ink="onStrong"
          align="center"
          maxFontSizeMultiplier={PINNED_TEXT_LIMIT}
        >
          {message}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  toast: { borderRadius: corners.control, marginHorizontal: space.lg },
});
