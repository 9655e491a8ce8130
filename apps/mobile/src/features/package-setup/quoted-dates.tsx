import { formatLocalDate, type QuotedLeg } from '@homebell/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../common/index.ts';
import { LegTable, type LegTableRow } from '../../common/pickup-times/leg-table.tsx';

/** Every school day of a quoted package, with both of its rides. */
export function QuotedDates({ legs }: { legs: QuotedLeg[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.review' });
  const format = useFormat();

  function cellFor({ type, time, plannedEndAt, isDayOff }: QuotedLeg) {
    if (isDayOff) return { type, text: t('dayOff'), note: t('credit') };
    return { type, text: time, note: t('arrives', { time: format.time(plannedEndAt) }) };
  }

  const dates = [...new Set(legs.map(({ date }) => date))];
  const rows = dates.map((date): LegTableRow => ({
    day: formatLocalDate(date),
    cells: legs.filter((leg) => leg.date === date).map(cellFor),
  }));
  return <LegTable rows={rows} />;
}
