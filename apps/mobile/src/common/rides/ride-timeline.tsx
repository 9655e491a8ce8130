import type { RideDetail } from '@homebell/domain';
import {
  Column,
  corners,
  Row,
  space,
  Text,
  textStyles,
  themedStyles,
  useTextScale,
} from '@homebell/ui';
import { View } from 'react-native';
import { useFormat } from '../time/use-format.ts';
import { timelineSteps } from './timeline-steps.ts';

const DOT_SIZE = 12;

export function RideTimeline({ ride }: { ride: RideDetail }) {
  const styles = useStyles();
  const format = useFormat();
  const steps = timelineSteps(ride);
  const lineHeight = textStyles.body.lineHeight * useTextScale().scale;
  return (
    <View role="list">
      {steps.map(({ label, at, note, isSetback }, index) => {
        const next = steps[index + 1];
        return (
          <Row key={index} role="listitem" accessible align="stretch">
            <View style={[styles.rail, { top: (lineHeight - DOT_SIZE) / 2 }]}>
              <View style={[styles.dot, !!at && styles.reached, isSetback && styles.setback]} />
              {next && <View style={[styles.link, !!next.at && styles.reached]} />}
            </View>
            <Column gap="none" grow style={next && styles.spaced}>
              <Text ink={at ? 'plain' : 'quiet'}>{label}</Text>
              {!!note && (
                <Text variant="caption" ink="attention">
                  {note}
                </Text>
              )}
            </Column>
            {!!at && <Text ink="quiet">{format.time(at)}</Text>}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rail: { alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  link: { flex: 1, width: 2, backgroundColor: palette.border },
  reached: { borderColor: palette.live.strong, backgroundColor: palette.live.strong },
  setback: { borderColor: palette.outline, backgroundColor: palette.outline },
  spaced: { paddingBottom: space.md },
}));
