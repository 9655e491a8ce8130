import type { RideDetail } from '@homebell/domain';
import { Column, corners, MOTION_MS, Pinned, shadows, space, themedStyles } from '@homebell/ui';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanelTimeline, TimelineToggle } from './panel-timeline.tsx';

const RESTING_SHARE_OF_SCREEN = 0.6;
const RAISED_SHARE_OF_SCREEN = 0.85;
const SWIPE_POINTS = 12;
const SLIDE = { transitionProperty: 'maxHeight', transitionDuration: MOTION_MS } as const;

export interface PanelProps {
  ride: RideDetail;
  /** Hears how much of the map's foot the camera should keep clear of. */
  onCover: (height: number) => void;
}

interface MapPanelProps extends PanelProps {
  /** These two stay in view while the rest scrolls. */
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Rests over the foot of the map, as tall as its children need, and rises to show the timeline. */
export function MapPanel({ ride, onCover, header, footer, children }: MapPanelProps) {
  const styles = useStyles();
  const slide = !useReducedMotion() && SLIDE;
  const { bottom } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const scroller = useRef<ScrollView>(null);
  const [isRaised, setRaised] = useState(false);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const restingLimit = height * RESTING_SHARE_OF_SCREEN;
  const limit = isRaised ? height * RAISED_SHARE_OF_SCREEN : restingLimit;

  useEffect(() => {
    if (!isRaised) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isRaised]);

  const swipe = Gesture.Pan()
    .withTestId('panel-swipe')
    .runOnJS(true)
    .activeOffsetY([-SWIPE_POINTS, SWIPE_POINTS])
    .onEnd(({ translationY }) => setRaised(translationY < 0));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onCover(Math.min(nativeEvent.layout.height, restingLimit))}
      style={[styles.panel, { maxHeight: limit, paddingBottom: bottom }, slide]}
    >
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grip} />
          <Pinned>{header}</Pinned>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.body, { maxHeight: isRaised ? limit : summaryHeight }, slide]}>
        <ScrollView ref={scroller} onScrollBeginDrag={() => setRaised(true)}>
          <View onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
            <Column style={styles.summary}>{children}</Column>
            <TimelineToggle ride={ride} isOpen={isRaised} onPress={() => setRaised(!isRaised)} />
          </View>
          <PanelTimeline ride={ride} />
        </ScrollView>
      </Animated.View>
      <View style={styles.footer}>
        <Pinned>{footer}</Pinned>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: corners.round,
    backgroundColor: palette.outline,
  },
  header: {
    marginHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  body: { flexShrink: 1 },
  summary: { paddingHorizontal: space.lg, paddingTop: space.md },
  footer: {
    marginHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
