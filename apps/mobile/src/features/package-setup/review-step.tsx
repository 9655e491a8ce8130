import {
  firstName,
  formatLocalDate,
  FREE_CHANGE_MINUTES,
  LATE_FEE_PERCENT,
  listNames,
  type PackageInput,
  type PackageQuote,
  stopsThrough,
  toWallTime,
} from '@homebell/domain';
import {
  Banner,
  Button,
  Card,
  Column,
  FactRow,
  Line,
  RowGroup,
  Section,
  space,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Problem, QueryView, useArea, useFormat } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { StopRail } from '../../common/rides/stop-rail.tsx';
import { describeDates } from '../../common/time/day-words.ts';
import { AreaMap } from '../../device/map/area-map.tsx';
import { QuotedDates } from './quoted-dates.tsx';
import { RunningTotal } from './running-total.tsx';
import { StepScreen } from './step-screen.tsx';
import type { QuotedPackage } from './use-quoted-package.ts';
import type { Chosen, Setup } from './use-setup.ts';

interface ReviewStepProps {
  order: Setup['order'];
  chosen: Chosen;
  input: PackageInput;
  quote: QuotedPackage['quote'];
}

export function ReviewStep({ order, chosen, input, quote }: ReviewStepProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.review' });
  const place = () => order.place(input);

  const footer = (
    <>
      <Problem error={order.problem} onRetry={place} />
      {quote.data && <RunningTotal quote={quote.data} />}
      <Button label={t('pay')} busy={order.busy} disabled={!quote.data} onPress={place} />
    </>
  );

  return (
    <StepScreen step="review" footer={footer}>
      <QueryView query={quote}>{(data) => <Review chosen={chosen} quote={data} />}</QueryView>
    </StepScreen>
  );
}

function Review({ chosen, quote }: { chosen: Chosen; quote: PackageQuote }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.review' });
  const { money } = useFormat();
  const { child, home, school } = chosen;

  return (
    <>
      <RowGroup>
        <View>
          <AreaMap
            still
            label={t('map')}
            stops={stopsThrough([home, school])}
            route={quote.polyline}
            style={styles.map}
          />
          <Column style={styles.underMap}>
            <ChildHeading
              child={child}
              title={firstName(child.name)}
              subtitle={t('route', {
                dates: describeDates(quote.startDate, quote.endDate, 'd MMM'),
              })}
            />
            <Line />
            <StopRail stops={[home, school]} />
          </Column>
        </View>
      </RowGroup>
      <RenewalTerms renewal={quote.nextRenewal} />
      {quote.siblings.length > 0 && (
        <Banner
          tone="neutral"
          icon="car-multiple"
          message={t('siblings', { names: listNames(quote.siblings) })}
        />
      )}
      <Section
        title={t('dates')}
        note={t('changes', { minutes: FREE_CHANGE_MINUTES, percent: LATE_FEE_PERCENT })}
      >
        <QuotedDates legs={quote.legs} />
      </Section>
      <Section title={t('price')}>
        <Card>
          <FactRow label={t('base')} value={money(quote.fareBaseMinor)} />
          <FactRow
            label={t('distance', { km: quote.km.toFixed(1) })}
            value={money(quote.fareMinor - quote.fareBaseMinor)}
          />
          <Line />
          <FactRow label={t('each')} value={money(quote.fareMinor)} />
        </Card>
      </Section>
    </>
  );
}

function RenewalTerms({ renewal }: { renewal: PackageQuote['nextRenewal'] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.review' });
  const terms = {
    date: formatLocalDate(toWallTime(renewal.chargeAt, useArea().timeZone).date),
    price: useFormat().money(renewal.priceMinor),
    dates: describeDates(renewal.startDate, renewal.endDate, 'd MMM'),
  };
  return (
    <Banner tone="action" icon="autorenew" title={t('renewsTitle')} message={t('renews', terms)} />
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
  underMap: { padding: space.lg },
});
