import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from '../../content/text.tsx';
import { corners, space } from '../../theme/tokens.ts';

const TOAST_MS = 3000;

/** Clears a tab bar or a footer's button. */
const LIFT = 76;

export function Toast({ message, onDone }: { message: string; onDone: () => void }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.layer}>
      <Snackbar
        visible
        duration={TOAST_MS}
        onDismiss={onDone}
        accessibilityLiveRegion="none"
        pointerEvents="none"
        style={styles.toast}
      >
        <Text variant="label" ink="onStrong">
          {message}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: LIFT, pointerEvents: 'none' },
  toast: { borderRadius: corners.control, marginHorizontal: space.lg },
});
