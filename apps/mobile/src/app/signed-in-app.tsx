import { useFreshQueries, useProfile, useServiceInfo } from '@homebell/client';
import { Screen } from '@homebell/ui';
import { useMemo, useState } from 'react';
import { both } from '../common/queries/both.ts';
import { QueryView } from '../common/queries/query-view.tsx';
import { type SignedIn, SignedInContext } from '../common/session/signed-in.context.ts';
import { AgentScreen } from '../features/sign-in/agent.screen.tsx';
import { RoleScreen } from '../features/sign-in/role.screen.tsx';
import { AppNavigator } from '../navigation/app-navigator.tsx';
import { RouteFrame } from '../navigation/route-frame.tsx';

/** Opens the app once the user and the area are known, so that no screen has to wait for them. */
export function SignedInApp() {
  const profile = useProfile();
  const service = useServiceInfo();
  const [user, area] = [profile.data, service.data];

  const [isFirstVisit, setIsFirstVisit] = useState(false);
  if (user === null && !isFirstVisit) setIsFirstVisit(true);

  const signedIn = useMemo((): SignedIn | null => {
    if (!user || !area || user.role === 'agent') return null;
    return { user: { ...user, role: user.role }, area };
  }, [user, area]);

  if (signedIn) {
    return (
      <SignedInContext value={signedIn}>
        <AppNavigator isFirstVisit={isFirstVisit} />
        <FreshQueries />
      </SignedInContext>
    );
  }

  function screenBeforeApp() {
    if (user === null) return <RoleScreen />;
    if (user?.role === 'agent') return <AgentScreen />;
    return (
      <Screen title="Homebell">
        <QueryView query={both(profile, service)}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <RouteFrame>{screenBeforeApp()}</RouteFrame>;
}

/** The account's socket, which lets every screen change with no refresh. */
function FreshQueries() {
  useFreshQueries();
  return null;
}
