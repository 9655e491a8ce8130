import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corners, shadows, space } from '../theme/tokens.ts';
import { themedStyles } from '../theme/use-palette.ts';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style, ...label }: CardProps) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={[styles.card, styles.content, style]} {...label}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={onPress}
      style={[styles.card, style]}
      {...label}
    >
      <View style={styles.content}>{children}</View>
    </TouchableRipple>
  );
}

/** A card of rows that run from edge to edge, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.line, styles.inset]} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Line() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: corners.card, boxShadow: shadows.card },
  content: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
  line: { height: 1, backgroundColor: palette.border },
  inset: { marginHorizontal: space.lg },
}));
