import { useSupportDriver } from '@homebell/client';
import { MAX_STARS, type SupportDriverDetail } from '@homebell/domain';
import { Anchor, Badge, Text } from '@mantine/core';
import { useState } from 'react';
import { Avatar, Banner, Plate } from '../../common/parts.tsx';
import { PhoneLink } from '../parts/contacts.tsx';
import { Card, Columns, DetailHeader, Facts } from '../parts/detail.tsx';
import { ActionHistory } from '../parts/history.tsx';
import { RidesLink } from '../parts/person-links.tsx';
import { QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import { Documents } from './documents.tsx';
import { DRIVER_LOOKS } from './driver-looks.ts';
import { Verdicts } from './verdicts.tsx';

export function DriverDetail({ id }: { id: string }) {
  return (
    <QueryView query={useSupportDriver(id)}>{(driver) => <Review driver={driver} />}</QueryView>
  );
}

function Review({ driver }: { driver: SupportDriverDetail }) {
  const format = useFormat();
  // The page updates by itself, so a verdict quotes what the agent opened, not what is there now.
  const [checkedVersion, setCheckedVersion] = useState(driver.version);
  const { label, tone } = DRIVER_LOOKS[driver.verificationStatus];

  return (
    <>
      <DetailHeader
        leading={<Avatar name={driver.name} photoUrl={driver.photoUrl} size={48} />}
        title={driver.name}
        badges={<Badge color={tone}>{label}</Badge>}
        subtitle={
          <>
            <PhoneLink phone={driver.contact.phone} /> ·{' '}
            <Text span inherit display="inline-block">
              Submitted {format.when(driver.submittedAt)}
            </Text>
          </>
        }
      >
        {driver.verificationStatus !== 'pending' && <RidesLink person={driver.contact} />}
        <Verdicts driver={driver} version={checkedVersion} />
      </DetailHeader>
      {checkedVersion !== driver.version && (
        <Banner>
          The driver changed their documents while you were looking. The new ones are below.{' '}
          <Anchor
            component="button"
            inherit
            c="inherit"
            fw={700}
            underline="always"
            onClick={() => setCheckedVersion(driver.version)}
          >
            I have checked them again
          </Anchor>
        </Banner>
      )}
      {driver.rejectReason && <Banner>The driver was told: {driver.rejectReason}</Banner>}
      <Documents documents={driver.documents} />
      <DriverFacts driver={driver} />
      <ActionHistory title="Decisions" actions={driver.actions} />
    </>
  );
}

function DriverFacts({ driver }: { driver: SupportDriverDetail }) {
  const format = useFormat();
  const { vehicle, licenceExpiry, backgroundCheckDate, ratingAvg, ratingCount } = driver;
  return (
    <Columns>
      <Card title="Driver">
        <Facts
          facts={{
            Licence: driver.licenceNo,
            [licenceExpiry > format.today ? 'Licence expires' : 'Licence expired']:
              format.date(licenceExpiry),
            'Background check': backgroundCheckDate ? format.date(backgroundCheckDate) : 'Not yet',
            Rating: ratingAvg !== null && `${ratingAvg.toFixed(1)} out of ${MAX_STARS}`,
            'Rides rated': ratingCount,
          }}
        />
      </Card>
      <Card title="Vehicle">
        <Facts
          facts={{
            Plate: <Plate plate={vehicle.plate} />,
            Car: `${vehicle.make} ${vehicle.model}`,
            Seats: vehicle.seats,
          }}
        />
      </Card>
    </Columns>
  );
}
