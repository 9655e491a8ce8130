import { fonts, MOTION_MS, palettes, usePalette } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useHold } from './use-hold.ts';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** While it is held, a small dial grows and rises, so that its ring shows above the thumb. */
const HELD_SIZE = 80;
const RISE_POINTS = 56;
/** How far a finger may slip off the dial before the hold ends. */
const SLIP_POINTS = 48;
/** The disc is red by night too, when the palette's danger colour is a pale pink. */
const DISC_COLOR = palettes.light.danger.strong;

interface HoldDialProps {
  size: number;
  onHeld: () => void;
  onLetGo?: () => void;
}

/** A red disc in a ring, which fills while it is held. */
export function HoldDial({ size, ...outcomes }: HoldDialProps) {
  const { t } = useTranslation();
  const { danger } = usePalette();
  const { progress, isHolding, handlers } = useHold(outcomes);

  const middle = size / 2;
  const ringWidth = size / 16;
  const ringRadius = middle - ringWidth / 2;
  const ringLength = 2 * Math.PI * ringRadius;
  const isRaised = isHolding && size < HELD_SIZE;

  const filled = useAnimatedProps(() => ({ strokeDashoffset: ringLength * (1 - progress.get()) }));
  const raised = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isRaised ? -RISE_POINTS : 0, { duration: MOTION_MS }) },
      { scale: withTiming(isRaised ? HELD_SIZE / size : 1, { duration: MOTION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="button"
      aria-label={t('sos.label')}
      accessibilityHint={t('sos.hint')}
      cancelable={false}
      pressRetentionOffset={SLIP_POINTS}
      {...handlers}
    >
      <Animated.View style={[styles.dial, { width: size, height: size }, raised]}>
        <Svg width={size} height={size} style={styles.drawing}>
          <Circle cx={middle} cy={middle} r={middle} fill={danger.tint} />
          <Circle cx={middle} cy={middle} r={middle - ringWidth * 1.5} fill={DISC_COLOR} />
          <AnimatedCircle
            cx={middle}
            cy={middle}
            r={ringRadius}
            fill="none"
            stroke={danger.strong}
            strokeWidth={ringWidth}
            strokeDasharray={ringLength}
            animatedProps={filled}
          />
        </Svg>
        <Text allowFontScaling={false} style={[styles.label, { fontSize: size * 0.27 }]}>
          {t('sos.label')}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock, and the ring should start at twelve.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  label: { color: palettes.light.onStrong, fontFamily: fonts.extraBold, userSelect: 'none' },
});
