import type { PackageQuote } from '@homebell/domain';
import { Bone, FactRow, textStyles } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../common/index.ts';

/** "6 rides × £7.20", and what that comes to. */
export function RunningTotal({ quote }: { quote: PackageQuote | undefined }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (!quote) return <Bone height={textStyles.heading.lineHeight} />;
  const sum = t('packages.sum', { count: quote.ridesTotal, fare: money(quote.fareMinor) });
  return <FactRow total label={sum} value={money(quote.priceMinor)} />;
}
