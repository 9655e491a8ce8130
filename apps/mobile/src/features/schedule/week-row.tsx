import {
  addLocalDays,
  formatLocalDate,
  type LocalDate,
  type Ride,
  WEEKDAYS,
} from '@homebell/domain';
import {
  childColors,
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

const goesAhead = ({ status }: Ride) => status !== 'cancelled' && status !== 'noDriver';

/** Seven days, each with a dot for every child who rides that day. */
export function WeekRow({ monday, childId, ...selection }: WeekRowProps) {
  const { ridesOn } = useWeekRides(monday, childId);
  const dates = WEEKDAYS.map((weekday) => addLocalDays(monday, weekday - 1));
  return (
    <Row gap="none" align="stretch">
      {dates.map((date) => (
        <Day key={date} date={date} rides={ridesOn(date)?.filter(goesAhead)} {...selection} />
      ))}
    </Row>
  );
}

interface DayProps extends Selection {
  date: LocalDate;
  /** Undefined until they have been read. */
  rides: Ride[] | undefined;
}

function inkFor({ date, selected, today }: DayProps): Ink {
  if (date === selected) return 'onStrong';
  if (date === today) return 'action';
  return date < today ? 'quiet' : 'plain';
}

function Day(props: DayProps) {
  const { date, rides, selected, today, onSelect } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'schedule.calendar' });
  const styles = useStyles();
  const palette = usePalette();
  const colorIndexes = [...new Set(rides?.flatMap(({ child }) => child?.colorIndex ?? []))].sort();
  const label = [
    formatLocalDate(date, 'EEEE d MMMM'),
    date === today && t('today').toLowerCase(),
    rides && t('rides', { count: rides.length }),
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
        <View style={styles.dots}>
          {colorIndexes.map((index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: childColors(palette, index).strong }]}
            />
          ))}
        </View>
      </>
    </TouchableRipple>
  );
}

const DISC_SIZE = 34;
const DOT_SIZE = 6;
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
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: corners.round },
}));
