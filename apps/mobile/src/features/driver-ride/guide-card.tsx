import {
  isAtStop,
  metresFromStop,
  type NextTurn,
  type TurnKind,
  waitForChildUntil,
} from '@homebell/domain';
import {
  Column,
  corners,
  type IconName,
  IconTile,
  Row,
  shadows,
  space,
  Text,
  themedStyles,
  type Tone,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { describeDistance } from './describe-distance.ts';
import type { DrivingProps } from './driving.types.ts';
import { useSettingOff } from './use-setting-off.ts';

const AT_THE_DOOR_METRES = 40;

const TURN_ICONS: Record<TurnKind, IconName> = {
  depart: 'arrow-up-bold',
  straight: 'arrow-up-bold',
  slightLeft: 'arrow-top-left-thick',
  left: 'arrow-left-top-bold',
  sharpLeft: 'arrow-left-top-bold',
  uTurnLeft: 'arrow-u-down-left-bold',
  slightRight: 'arrow-top-right-thick',
  right: 'arrow-right-top-bold',
  sharpRight: 'arrow-right-top-bold',
  uTurnRight: 'arrow-u-down-right-bold',
  merge: 'call-merge',
  roundabout: 'circle-double',
  leaveRoundabout: 'location-exit',
  arrive: 'flag-checkered',
};

type GuideProps = DrivingProps & { turn: NextTurn | null };

/** What the driver needs at a glance: when to set off, how long to wait, or the next turn. */
export function GuideCard(props: GuideProps) {
  const { ride, next, fix } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide.guide' });
  const format = useFormat();
  const now = useNow();
  const { label, tone } = useSettingOff(ride);
  const time = format.time(ride.promisedAt ?? ride.scheduledAt);

  if (next.kind === 'start') {
    return <Guide icon="clock-outline" tone={tone} title={label} words={t('pickupAt', { time })} />;
  }
  if (next.kind === 'pickUp' && (!fix || isAtStop(fix, next.stop))) {
    const until = waitForChildUntil(ride);
    const words =
      now < until ? t('waitUntil', { time, until: format.time(until) }) : t('wasDue', { time });
    return <Guide icon="account-clock-outline" title={t('waiting', namesIn(ride))} words={words} />;
  }
  return <Directions {...props} />;
}

function Directions({ next: { stop }, fix, turn }: GuideProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide.guide' });
  const place = stop.label;
  const headFor = t('headFor', { place });
  if (!fix)
    return (
      <Guide icon="crosshairs-question" tone="neutral" title={t('locating')} words={headFor} />
    );

  const metres = metresFromStop(fix, stop);
  const metresLeft = turn?.kind === 'arrive' ? Math.min(metres, turn.inMetres) : metres;
  if (metresLeft <= AT_THE_DOOR_METRES) {
    return <Guide icon="flag-checkered" title={t('here')} words={place} />;
  }
  if (!turn)
    return (
      <Guide icon="map-marker-distance" large title={describeDistance(metres)} words={headFor} />
    );

  const words = turn.kind === 'arrive' ? t('arriveAt', { place }) : turn.instruction;
  return (
    <Guide
      icon={TURN_ICONS[turn.kind]}
      large
      title={describeDistance(turn.inMetres)}
      words={words}
    />
  );
}

interface GuideLook {
  icon: IconName;
  tone?: Tone;
  title: string;
  words: string;
  /** To be read from a moving car. */
  large?: boolean;
}

function Guide({ icon, tone = 'live', title, words, large }: GuideLook) {
  return (
    <Row accessible grow style={useStyles().card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="none" grow>
        <Text variant={large ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant={large ? 'strong' : 'caption'} numberOfLines={3}>
          {words}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: space.md,
    borderRadius: corners.card,
    // At night no shadow sets it off from the map.
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
}));
