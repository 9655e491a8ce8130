import { useProfile, useServiceInfo } from '@homebell/client';
import { Button, Center, Loader } from '@mantine/core';
import { mdiAccountLockOutline } from '@mdi/js';
import { Navigate, Route, Routes } from 'react-router';
import { StateMessage } from '../common/parts.tsx';
import { AlertsPage } from './alerts/alerts.page.tsx';
import { DriversPage } from './drivers/drivers.page.tsx';
import { Frame } from './frame/frame.tsx';
import { LoadFailure } from './parts/query-view.tsx';
import { AreaContext } from './parts/use-format.ts';
import { PaymentsPage } from './payments/payments.page.tsx';
import { PeoplePage } from './people/people.page.tsx';
import { RidePage } from './rides/ride.page.tsx';
import { useSignOut, useToken } from './session/session.ts';
import { SignInPage } from './session/sign-in.page.tsx';
import { SosPage } from './sos/sos.page.tsx';
import { TicketsPage } from './tickets/tickets.page.tsx';

export function Console() {
  const token = useToken();
  return token ? <SignedIn key={token} /> : <SignInPage />;
}

function SignedIn() {
  const profile = useProfile();
  const area = useServiceInfo();

  if (profile.data === undefined || !area.data) {
    const failed = [profile, area].find(({ error }) => error);
    return (
      <Center component="main" mih="100dvh">
        {failed ? <LoadFailure query={failed} /> : <Loader role="status" aria-label="Loading" />}
      </Center>
    );
  }
  if (profile.data?.role !== 'agent') return <NotAnAgent />;

  return (
    <AreaContext value={area.data}>
      <Frame agentName={profile.data.name}>
        <Routes>
          <Route path="sos/:id?" element={<SosPage />} />
          <Route path="alerts/:id?" element={<AlertsPage />} />
          <Route path="drivers/:id?" element={<DriversPage />} />
          <Route path="tickets/:id?" element={<TicketsPage />} />
          <Route path="payments/:id?" element={<PaymentsPage />} />
          <Route path="people/:id?" element={<PeoplePage />} />
          <Route path="rides/:id" element={<RidePage />} />
          <Route path="*" element={<Navigate to="/sos" replace />} />
        </Routes>
      </Frame>
    </AreaContext>
  );
}

function NotAnAgent() {
  const signOut = useSignOut();
  return (
    <Center component="main" mih="100dvh">
      <StateMessage
        as="h1"
        icon={mdiAccountLockOutline}
        tone="attention"
        title="This console is for support agents"
        message="Parents and drivers use the Homebell app. If you work in support, ask your operator to add this number."
      >
        <Button loading={signOut.isPending} onClick={() => signOut.mutate()}>
          Use another number
        </Button>
      </StateMessage>
    </Center>
  );
}
