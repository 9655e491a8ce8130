import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppRole, useUser } from '../common/session/signed-in.context.ts';
import { linkPaths } from './deep-links.ts';
import { HEADER_OPTIONS, useNavigationTheme } from './navigation-look.ts';
import { RouteFrame } from './route-frame.tsx';
import type { AnyStackRoute, StackParams } from './route.types.ts';
import { routesFor } from './routes-for.ts';
import { Tabs } from './tabs.tsx';

const FIRST_VISIT: Record<AppRole, InitialState> = {
  parent: { routes: [{ name: 'Tabs' }, { name: 'Children', params: { welcome: true } }] },
  driver: { routes: [{ name: 'Tabs' }, { name: 'DriverOnboarding' }] },
};

const Stack = createNativeStackNavigator<StackParams>();

function stackScreen<Name extends keyof StackParams>(
  { name, component, title }: AnyStackRoute<Name>,
  t: TFunction,
) {
  return (
    <Stack.Screen<Name>
      key={name}
      name={name}
      component={component}
      options={({ route }) => {
        const key = typeof title === 'function' ? title(route.params as StackParams[Name]) : title;
        return key ? { title: t(key) } : { headerShown: false };
      }}
    />
  );
}

export function AppNavigator({ isFirstVisit }: { isFirstVisit: boolean }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { screens, background } = routesFor(role);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={{ prefixes: [createURL('/')], config: linkPaths }}
      initialState={isFirstVisit ? FIRST_VISIT[role] : undefined}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={HEADER_OPTIONS}
        screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ headerShown: false, title: 'Homebell' }}
        />
        {screens.map((screen) => stackScreen(screen, t))}
      </Stack.Navigator>
      {isReady && background.map(({ component: Background }, index) => <Background key={index} />)}
    </NavigationContainer>
  );
}
