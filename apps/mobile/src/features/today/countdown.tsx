import type { Offer } from '@homebell/domain';
import { corners, Row, Text, themedStyles, usePalette } from '@homebell/ui';
import { differenceInSeconds, secondsToMinutes } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const HURRY_SECONDS = 10;

/** The time that is left to answer an offer. */
export function Countdown({ offer: { offeredAt, expiresAt }, now }: { offer: Offer; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const seconds = differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' });
  const share = Math.min(1, seconds / Math.max(1, differenceInSeconds(expiresAt, offeredAt)));
  const tone = seconds <= HURRY_SECONDS ? 'attention' : 'action';
  const backgroundColor = usePalette()[tone].strong;
  const time = `${secondsToMinutes(seconds)}:${String(seconds % secondsInMinute).padStart(2, '0')}`;

  return (
    <Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor }]} />
      </View>
      <Text role="timer" variant="label" ink={tone} style={styles.figures}>
        {t('today.offer.timeLeft', { time })}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flex: 1, borderRadius: corners.round, backgroundColor: palette.neutral.tint },
  bar: { height: 6, borderRadius: corners.round },
  figures: { fontVariant: ['tabular-nums'] },
}));
