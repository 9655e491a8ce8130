import { RequestError } from '@homebell/client';
import {
  firstName,
  formatLocalDate,
  listNames,
  type PackageInput,
  type PackageQuote,
  stopsThrough,
  toWallTime,
} from '@homebell/domain';
import {
  Avatar,
  Banner,
  Button,
  Card,
  FactRow,
  Line,
  ListRow,
  RowGroup,
  Section,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Problem, QueryView, useArea, useFormat } from '../../common/index.ts';
import { describeDates } from '../../common/time/day-words.ts';
import { AreaMap } from '../../device/map/area-map.tsx';
import { QuotedDates } from './quoted-dates.tsx';
import { RunningTotal } from './running-total.tsx';
import { StepScreen } from './step-screen.tsx';
import type { Chosen, PackageDraft, Setup } from './use-setup.ts';

interface ReviewStepProps {
  order: Setup['order'];
  chosen: Chosen;
  input: PackageInput;
  quote: PackageDraft['quote'];
  onChangeTimes: () => void;
}

export function ReviewStep({ order, chosen, input, quote, onChangeTimes }: ReviewStepProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.review' });
  const clash = quote.data?.legs.find((leg) => leg.clash)?.clash;
  const place = () => order.place(input);

  const footer =
    clash || RequestError.isRefusal(quote.error) ? (
      <>
        {clash && <Banner message={clash.message} />}
        <Button label={t('changeTimes')} onPress={onChangeTimes} />
      </>
    ) : (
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
          <ListRow
            leading={<Avatar {...child} />}
            title={firstName(child.name)}
            subtitle={t('route', { home: home.label, school: school.label })}
          />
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
      <Section title={t('dates')}>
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
});
