import { corners, space, TARGET_SIZE, themedStyles } from '@homebell/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

/** Holds a time's place while the server works it out. */
export const UNKNOWN_TIME = '– – : – –';

interface TimeTileProps {
  'aria-label': string;
  /** Marks the time that the parent chose. */
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A time to tap. Several share a row equally. */
export function TimeTile({ chosen, children, ...button }: TimeTileProps) {
  const styles = useStyles();
  return (
    <TouchableRipple
      role="button"
      borderless
      style={[styles.tile, chosen && styles.chosen, button.disabled && styles.disabled]}
      {...button}
    >
      <View style={styles.content}>{children}</View>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action.strong, backgroundColor: palette.action.tint },
  disabled: { opacity: 0.4 },
  content: { alignItems: 'center', paddingVertical: 6, paddingHorizontal: space.xs },
}));
