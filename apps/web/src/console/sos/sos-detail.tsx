import { useAcknowledgeSos, useResolveSos, useSupportRide, useSupportSos } from '@homebell/client';
import type { LatLng, SupportSos, SupportSosDetail } from '@homebell/domain';
import { Badge, Button } from '@mantine/core';
import { mdiMapMarkerOffOutline } from '@mdi/js';
import { differenceInMinutes } from 'date-fns';
import { Banner, IconTile } from '../../common/parts.tsx';
import { AreaMap } from '../../map/area-map.tsx';
import type { MapPin } from '../../map/map.types.ts';
import { ActionDialog, NoteForm } from '../parts/action-dialog.tsx';
import { PeopleToCall, ROLE_NAMES } from '../parts/contacts.tsx';
import { Card, Columns, DetailHeader, Facts, MapCard } from '../parts/detail.tsx';
import { ActionHistory } from '../parts/history.tsx';
import { Problem, QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import { RideMap, RideRecord } from '../rides/ride-panel.tsx';
import { SOS_LOOKS } from './sos-looks.ts';

const CAR_LABEL = 'Car, at the SOS';
const phoneLabel = (sos: SupportSos) => `${ROLE_NAMES[sos.raiser.role]}'s phone`;

const coordinatesOf = (point: LatLng | null) =>
  point ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : 'Not known';

function pinsOf(sos: SupportSos): MapPin[] {
  const { phonePosition: phone, carPosition: car } = sos;
  const pins: MapPin[] = [];
  if (car) pins.push({ ...car, label: CAR_LABEL, tone: 'danger', side: 'beside' });
  if (phone)
    pins.push({ ...phone, label: phoneLabel(sos), tone: 'danger', side: 'below', isFilled: true });
  return pins;
}

export function SosDetail({ id }: { id: string }) {
  return (
    <QueryView query={useSupportSos(id)}>
      {(sos) => (
        <>
          <SosHeader sos={sos} />
          {sos.rideId ? <OnRide sos={sos} rideId={sos.rideId} /> : <WithoutRide sos={sos} />}
        </>
      )}
    </QueryView>
  );
}

function SosHeader({ sos }: { sos: SupportSos }) {
  const format = useFormat();
  const acknowledge = useAcknowledgeSos(sos.id);
  const resolve = useResolveSos(sos.id);
  const look = SOS_LOOKS[sos.status];
  const isOpen = sos.status === 'open';
  const wasDelayed = differenceInMinutes(sos.receivedAt, sos.at) >= 1;
  const delay = wasDelayed ? `, but only reached us ${format.ago(sos.receivedAt)}` : '';

  return (
    <>
      <DetailHeader
        leading={<IconTile {...look} size={48} />}
        title={`SOS from ${sos.raiser.name}`}
        badges={<Badge color={look.tone}>{look.label}</Badge>}
        subtitle={`${ROLE_NAMES[sos.raiser.role]} · Pressed ${format.when(sos.at)}${delay}`}
      >
        <ActionDialog
          label="Resolve"
          title="Resolve this SOS"
          isOffered={sos.status !== 'resolved'}
          isMain={!isOpen}
        >
          <NoteForm
            effect="Do this once you know that everyone is safe."
            noteLabel="What happened?"
            submitLabel="Resolve SOS"
            onSubmit={resolve.mutateAsync}
          />
        </ActionDialog>
        {isOpen && (
          <Button
            color="danger"
            loading={acknowledge.isPending}
            onClick={() => acknowledge.mutate()}
          >
            Acknowledge
          </Button>
        )}
      </DetailHeader>
      <Problem error={acknowledge.error} />
    </>
  );
}

function OnRide({ sos, rideId }: { sos: SupportSosDetail; rideId: string }) {
  const query = useSupportRide(rideId);
  const others = query.data?.contacts.filter(({ id }) => id !== sos.raisedBy) ?? [];
  return (
    <>
      {sos.raiser.role === 'parent' && others.length > 0 && sos.status !== 'resolved' && (
        <Banner>The driver hasn't been told, and may be the reason. Call the parent first.</Banner>
      )}
      <PeopleToCall contacts={[sos.raiser, ...others]} ride={query.data} />
      {query.data && <RideMap ride={query.data} morePins={pinsOf(sos)} />}
      <SosRecord sos={sos} />
      <QueryView query={query}>{(ride) => <RideRecord ride={ride} />}</QueryView>
    </>
  );
}

function WithoutRide({ sos }: { sos: SupportSosDetail }) {
  const pins = pinsOf(sos);
  return (
    <>
      <PeopleToCall contacts={[sos.raiser]} />
      {pins.length > 0 && (
        <MapCard>
          <AreaMap pins={pins} />
        </MapCard>
      )}
      {pins.length === 0 && sos.status !== 'resolved' && (
        <Banner icon={mdiMapMarkerOffOutline}>
          We have no position for this SOS. Ask where they are when you call.
        </Banner>
      )}
      <SosRecord sos={sos} />
    </>
  );
}

function SosRecord({ sos }: { sos: SupportSosDetail }) {
  const format = useFormat();
  const facts = {
    [phoneLabel(sos)]: coordinatesOf(sos.phonePosition),
    [CAR_LABEL]: sos.rideId && coordinatesOf(sos.carPosition),
    'Car was there': sos.carPosition && format.when(sos.carPosition.at),
  };
  return (
    <Columns>
      <Card title="Positions">
        <Facts facts={facts} />
      </Card>
      <ActionHistory title="This SOS" actions={sos.actions} />
    </Columns>
  );
}
