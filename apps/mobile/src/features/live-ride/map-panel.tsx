import { corners, MOTION_MS, shadows, space, themedStyles } from '@homebell/ui';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const RAISED_SHARE_OF_SCREEN = 0.8;
const SLIDE = { transitionProperty: 'maxHeight', transitionDuration: MOTION_MS } as const;

interface MapPanelProps {
  restingHeight: number;
  /** These two stay in view while the rest scrolls. */
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Rests over the foot of the map, and rises when it is scrolled or its grip is tapped. */
export function MapPanel({ restingHeight, header, footer, children }: MapPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const raisedHeight = useSafeAreaFrame().height * RAISED_SHARE_OF_SCREEN;
  const [isRaised, setRaised] = useState(false);
  const size = { minHeight: restingHeight, maxHeight: isRaised ? raisedHeight : restingHeight };
  const content = useRef<ScrollView>(null);

  function toggle() {
    setRaised(!isRaised);
    content.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Animated.View
      style={[styles.panel, size, { paddingBottom: bottom }, !useReducedMotion() && SLIDE]}
    >
      <Pressable
        role="button"
        aria-label={t(isRaised ? 'liveRide.showLess' : 'liveRide.showMore')}
        hitSlop={{ bottom: space.xl }}
        onPress={toggle}
        style={styles.gripTarget}
      >
        <View style={styles.grip} />
      </Pressable>
      <View style={styles.header}>{header}</View>
      <ScrollView
        ref={content}
        onScrollBeginDrag={() => setRaised(true)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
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
  gripTarget: { height: space.xl, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  grip: { width: 40, height: 4, borderRadius: corners.round, backgroundColor: palette.outline },
  header: {
    marginHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  footer: {
    marginHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
