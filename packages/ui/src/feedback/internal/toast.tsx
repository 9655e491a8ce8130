import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../content/text.tsx';
import { corners, space } from '../../theme/tokens.ts';

const TOAST_MS = 3000;

/** At the top, where no keyboard hides it and it hides no footer. Touches pass through. */
export function Toast({ message, onDone }: { message: string; onDone: () => void }) {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Snackbar
        visible
        duration={TOAST_MS}
        onDismiss={onDone}
        accessibilityLiveRegion="none"
        pointerEvents="none"
        wrapperStyle={{ top }}
        style={styles.toast}
      >
        <Text variant="label" ink="onStrong" align="center">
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
