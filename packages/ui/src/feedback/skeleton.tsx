import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Card } from '../layout/card.tsx';
import { Column, Row } from '../layout/flow.tsx';
import { corners } from '../theme/tokens.ts';
import { usePalette } from '../theme/use-palette.ts';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A grey shape where content is about to be. */
export function Bone({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  const backgroundColor = usePalette().border;
  const shape = { width, height, backgroundColor, borderRadius: corners.control };
  return <Animated.View style={[shape, !useReducedMotion() && PULSE]} />;
}

export function SkeletonCards({ label, count = 3 }: { label: string; count?: number }) {
  return (
    <Column accessible role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Bone width={44} height={44} />
            <Column gap="sm" grow>
              <Bone width="55%" />
              <Bone width="85%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
