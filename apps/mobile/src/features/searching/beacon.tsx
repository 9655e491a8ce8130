import { corners, Icon, themedStyles } from '@homebell/ui';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

const RIPPLE = {
  animationName: {
    from: { opacity: 0.4, transform: [{ scale: 0.6 }] },
    to: { opacity: 0, transform: [{ scale: 1.2 }] },
  },
  animationDuration: 1800,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

/** A car that sends out ripples, to show that the search is running. */
export function Beacon() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.ripple, !useReducedMotion() && RIPPLE]} />
      <View style={styles.disc}>
        <Icon name="car" size={32} ink="onStrong" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  const circle = { borderRadius: corners.round, backgroundColor: palette.action.strong };
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    frame: { ...centred, width: 96, height: 96 },
    ripple: { ...circle, position: 'absolute', width: '100%', height: '100%', opacity: 0.15 },
    disc: { ...circle, ...centred, width: 60, height: 60 },
  };
});
