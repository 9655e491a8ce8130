import { useDriver, useDriverDocuments } from '@homebell/client';
import { checkLicenceExpiry, DOCUMENT_KINDS, type Driver, formatLocalDate } from '@homebell/domain';
import {
  Banner,
  Button,
  Card,
  Column,
  FactRow,
  IconTile,
  Line,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  useToast,
} from '@homebell/ui';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Problem, QueryView, useAppNavigation, useToday } from '../../common/index.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { DOCUMENT_ICONS } from './document-field.tsx';
import { VERIFICATION_LOOKS } from './verification-looks.ts';

/** Where the driver's verification stands, over what they sent. */
export function Standing({ driver, onEdit }: { driver: Driver; onEdit: () => void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverOnboarding' });
  const navigation = useAppNavigation();
  const status = driver.verificationStatus;
  const look = VERIFICATION_LOOKS[status];
  const isTurnedDown = status === 'rejected' || status === 'suspended';
  const hasExpired = checkLicenceExpiry(driver.licenceExpiry, useToday()) !== null;
  // No document lifts an agent's suspension.
  const needsDocuments = status === 'rejected' || hasExpired;
  const update = (
    <Button kind={needsDocuments ? 'filled' : 'tinted'} label={t('update')} onPress={onEdit} />
  );

  return (
    <Screen footer={update} onRefresh={useDriver().refetch}>
      <Card>
        <Row accessible>
          <IconTile {...look} size={56} />
          <Column gap="none" grow>
            <Text announced variant="heading" ink={look.tone}>
              {t(`statuses.${status}.label`)}
            </Text>
            <Text variant="label">{t(`statuses.${status}.headline`)}</Text>
          </Column>
        </Row>
        {!!driver.rejectReason && <Banner title={t('reason')} message={driver.rejectReason} />}
        <Text ink="quiet">{t(`statuses.${status}.message`)}</Text>
        {isTurnedDown && (
          <Button
            kind={needsDocuments ? 'tinted' : 'filled'}
            icon="headset"
            label={t('chat')}
            onPress={() => navigation.navigate('SupportChat')}
          />
        )}
      </Card>
      <Card>
        <DriverRow driver={driver} />
        <Line />
        <FactRow label={t('fields.seats')} value={String(driver.vehicle.seats)} />
        <FactRow label={t('fields.licenceNo')} value={driver.licenceNo} />
        <FactRow
          label={t('fields.licenceExpiry')}
          value={formatLocalDate(driver.licenceExpiry, 'd MMMM yyyy')}
        />
      </Card>
      <Section title={t('sections.sent')}>
        <SentDocuments />
      </Section>
    </Screen>
  );
}

function SentDocuments() {
  const { t } = useTranslation('translation', { keyPrefix: 'driverOnboarding' });
  const toast = useToast();
  const open = (url: string) => void openURL(url).catch(() => toast(t('file.cannotOpen')));
  const query = useDriverDocuments();

  if (query.error) return <Problem error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <QueryView query={query}>
      {(documents) => (
        <RowGroup>
          {DOCUMENT_KINDS.map((kind) => {
            const document = documents[kind];
            if (!document) return null;
            return (
              <ListRow
                key={kind}
                icon={DOCUMENT_ICONS[kind]}
                title={t(`documents.${kind}.title`)}
                subtitle={document.isPdf ? t('file.pdf') : undefined}
                onPress={() => open(document.url)}
              />
            );
          })}
        </RowGroup>
      )}
    </QueryView>
  );
}
