import { SOS_HOLD_MS } from '@homebell/domain';
import { haptics, MOTION_MS } from '@homebell/ui';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const PULSE_MS = 250;

/** The ring tells how long is left, so it fills under reduced motion too. */
const FILLING = { duration: SOS_HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldOutcomes {
  onHeld: () => void;
  onLetGo?: () => void;
}

/** Pressable's own long press gives up when a finger slips 10 points, as it does in a moving car. */
export function useHold({ onHeld, onLetGo }: HoldOutcomes) {
  const progress = useSharedValue(0);
  const [isHolding, setIsHolding] = useState(false);
  const wasHeld = useRef(false);

  const finish = useEffectEvent(() => {
    wasHeld.current = true;
    setIsHolding(false);
    onHeld();
  });

  useEffect(() => {
    if (!isHolding) return;
    progress.set(withTiming(1, FILLING));
    const pulse = setInterval(haptics.select, PULSE_MS);
    const end = setTimeout(() => finish(), SOS_HOLD_MS);
    return () => {
      clearInterval(pulse);
      clearTimeout(end);
      progress.set(withTiming(0, { duration: MOTION_MS }));
    };
  }, [isHolding, progress]);

  const handlers = {
    onPressIn: () => {
      wasHeld.current = false;
      setIsHolding(true);
    },
    onPressOut: () => setIsHolding(false),
    onPress: () => {
      if (!wasHeld.current) onLetGo?.();
      wasHeld.current = false;
    },
  };
  return { progress, isHolding, handlers };
}
