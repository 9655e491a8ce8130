import {
  addLocalDays,
  type Child,
  formatLocalDate,
  type LocalDate,
  type Ride,
  WEEKDAYS,
} from '@homebell/domain';
import {
  corners,
  haptics,
  type Ink,
  Row,
  space,
  Text,
  themedStyles,
  usePalette,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { isCalledOff } from '../ride/is-called-off.ts';
import { useComingRenewals } from './use-coming-renewals.ts';
import { useWeekRides } from './use-week-rides.ts';

interface Selection {
  selected: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

interface WeekRowProps extends Selection {
  monday: LocalDate;
  childId: string | undefined;
}

/** Seven days, each with a dot for every child who rides that day. A hollow one awaits a renewal. */
export function WeekRow({ monday, childId, ...selection }: WeekRowProps) {
  const { ridesOn } = useWeekRides(monday, childId);
  const renewingOn = useComingRenewals(childId);
  const dates = WEEKDAYS.map((weekday) => addLocalDays(monday, weekday - 1));
  return (
    <Row gap="none" align="stretch">
      {dates.map((date) => (
        <Day
          key={date}
          date={date}
          rides={ridesOn(date)?.filter((ride) => !isCalledOff(ride))}
          renewing={renewingOn(date)}
          {...selection}
        />
      ))}
    </Row>
  );
}

interface DayProps extends Selection {
  date: LocalDate;
  /** Undefined until they have been read. */
  rides: Ride[] | undefined;
  renewing: Child[];
}

function inkFor({ date, selected, today }: DayProps): Ink {
  if (date === selected) return 'onStrong';
  if (date === today) return 'action';
  return date < today ? 'quiet' : 'plain';
}

function Day(props: DayProps) {
  const { date, rides, renewing, selected, today, onSelect } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'schedule.calendar' });
  const styles = useStyles();
  const label = [
    formatLocalDate(date, 'EEEE d MMMM'),
    date === today && t('today').toLowerCase(),
    rides && t('rides', { count: rides.length }),
    renewing.length > 0 && t('renewing'),
  ];

  function select() {
    haptics.select();
    onSelect(date);
  }

  return (
    <TouchableRipple
      role="radio"
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={date === selected}
      borderless
      onPress={select}
      style={styles.day}
    >
      <>
        <View
          style={[styles.disc, date === today && styles.today, date === selected && styles.chosen]}
        >
          <Text
            variant={date < today ? 'body' : 'strong'}
            ink={inkFor(props)}
            maxFontSizeMultiplier={1.4}
          >
            {formatLocalDate(date, 'd')}
          </Text>
        </View>
        <Dots rides={rides} renewing={renewing} />
      </>
    </TouchableRipple>
  );
}

function Dots({ rides = [], renewing }: Pick<DayProps, 'rides' | 'renewing'>) {
  const styles = useStyles();
  const dots = usePalette().children.map(({ strong }, index) => {
    const isBooked = rides.some(({ child }) => child?.colorIndex === index);
    if (!isBooked && !renewing.some(({ colorIndex }) => colorIndex === index)) return null;
    const colors = { borderColor: strong, backgroundColor: isBooked ? strong : undefined };
    return <View key={index} style={[styles.dot, colors]} />;
  });
  return <View style={styles.dots}>{dots}</View>;
}

const DISC_SIZE = 34;
const DOT_SIZE = 7;
const DOT_GAP = 2;

const useStyles = themedStyles((palette) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: space.xs,
    borderRadius: corners.control,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    overflow: 'hidden',
  },
  today: { backgroundColor: palette.action.tint },
  chosen: { backgroundColor: palette.action.strong },
  // Two rows of three, so that six children's dots stay clear of the next day's.
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'flex-start',
    gap: DOT_GAP,
    width: 3 * (DOT_SIZE + DOT_GAP),
    height: 2 * (DOT_SIZE + DOT_GAP),
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: corners.round, borderWidth: 1.5 },
}));
