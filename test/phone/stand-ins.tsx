import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Opens and closes with no animation. While it is open, queries find only what is inside it. */
export function InstantModal({ isVisible, onModalHide, onDismiss, children }) {
  const wasVisible = useRef(false);
  useEffect(() => {
    if (wasVisible.current && !isVisible) {
      onModalHide?.();
      if (Platform.OS === 'ios') onDismiss?.();
    }
    wasVisible.current = isVisible;
  });
  return isVisible ? (
    <View testID="sheet" aria-modal>
      {children}
    </View>
  ) : null;
}

export const expoImage = {
  Image: Object.assign((props) => <View testID="photo" {...props} />, {
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  }),
};
