import type { WallTime } from '@homebell/domain';
import { haptics, Row, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { TimeTile } from '../../common/pickup-times/time-tile.tsx';
import type { Slot, SlotChoice } from '../../common/pickup-times/use-slot.ts';
import { shiftTime } from '../../common/time/wall-clock.ts';

const SHIFTS_IN_MINUTES = [-15, 15, 30];

interface ShortcutsProps {
  /** The ride's pickup as it stands, from which each shortcut counts. */
  present: WallTime;
  slot: Slot;
  value: SlotChoice;
  onChange: (changes: Partial<SlotChoice>) => void;
}

export function Shortcuts({ present, slot, value, onChange }: ShortcutsProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'ride.move' });
  const date = value.date ?? present.date;

  const tiles = SHIFTS_IN_MINUTES.map((shift) => {
    const time = shiftTime(present.time, shift);
    const way = shift < 0 ? 'earlier' : 'later';
    const minutes = Math.abs(shift);
    const choose = () => {
      haptics.select();
      onChange({ wanted: { pickup: time } });
    };
    return (
      <TimeTile
        key={shift}
        aria-label={t(`${way}Spoken`, { minutes, time })}
        chosen={value.wanted.pickup === time}
        disabled={!slot.allows({ date, time })}
        onPress={choose}
      >
        <Text variant="strong" ink="action" align="center">
          {t(way, { minutes })}
        </Text>
        <Text variant="caption" ink="quiet">
          {time}
        </Text>
      </TimeTile>
    );
  });
  return (
    <Row gap="sm" align="stretch">
      {tiles}
    </Row>
  );
}
