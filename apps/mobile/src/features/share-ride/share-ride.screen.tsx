import { useCreateShare, useRide, useShares } from '@homebell/client';
import { isOpenStatus, type Ride, SHARE_AFTERLIFE_MINUTES } from '@homebell/domain';
import {
  Button,
  Card,
  Icon,
  type IconName,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { both, Problem, QueryView, type ScreenProps } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { useDevice } from '../../device/device.context.tsx';
import { LinkRow } from './link-row.tsx';

export function ShareRideScreen({ route }: ScreenProps<'ShareRide'>) {
  const { t } = useTranslation();
  const { rideId } = route.params;
  const query = both(useRide(rideId), useShares(rideId));

  return (
    <Screen onRefresh={query.refetch} footer={query.data && <ShareButton ride={query.data[0]} />}>
      <QueryView query={query}>
        {([ride, links]) => (
          <>
            <Card>
              <Text variant="heading">{t('shareRide.heading', namesIn(ride))}</Text>
              <Fact icon="map-marker-path" text={t('shareRide.shown', namesIn(ride))} />
              <Fact icon="eye-off-outline" text={t('shareRide.hidden')} />
              <Fact
                icon="timer-outline"
                text={t('shareRide.expiry', { minutes: SHARE_AFTERLIFE_MINUTES })}
              />
            </Card>
            <Section title={t('shareRide.links')}>
              {links.length === 0 ? (
                <Text ink="quiet">{t('shareRide.noLinks')}</Text>
              ) : (
                <RowGroup>
                  {links.map((link) => (
                    <LinkRow key={link.id} link={link} />
                  ))}
                </RowGroup>
              )}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} ink="action" />
      <Text ink="quiet" grow>
        {text}
      </Text>
    </Row>
  );
}

function ShareButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const create = useCreateShare();
  const message = t('shareRide.message', namesIn(ride));
  const createAndShare = () =>
    create.mutate(ride.id, { onSuccess: ({ url }) => void share.link({ message, url }) });

  return (
    <>
      <Problem error={create.error} onRetry={createAndShare} />
      <Button
        icon="share-variant-outline"
        label={t('shareRide.create')}
        busy={create.isPending}
        disabledReason={isOpenStatus(ride.status) ? null : t('shareRide.ended')}
        onPress={createAndShare}
      />
    </>
  );
}
