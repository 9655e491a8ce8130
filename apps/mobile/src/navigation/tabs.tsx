import { Icon, textStyles, usePalette } from '@homebell/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../common/session/signed-in.context.ts';
import { Covered } from './route-frame.tsx';
import type { AnyTabRoute, TabParams } from './route.types.ts';
import { routesFor } from './routes-for.ts';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

function tabScreen<Name extends keyof TabParams>(
  { name, component, title, icon, activeIcon }: AnyTabRoute<Name>,
  t: TFunction,
) {
  const tabBarIcon = ({ focused }: { focused: boolean }) => (
    <Icon name={focused ? activeIcon : icon} size={24} ink={focused ? 'action' : 'quiet'} />
  );
  return (
    <Tab.Screen<Name>
      key={name}
      name={name}
      component={component}
      options={{ title: t(title), tabBarIcon }}
    />
  );
}

/** Android's labels grow with the phone's text size. iOS enlarges one while it is held. */
function useTabBarHeight(): number {
  const { fontScale } = useWindowDimensions();
  const growth = Platform.OS === 'android' ? textStyles.small.lineHeight * (fontScale - 1) : 0;
  return TAB_BAR_HEIGHT + growth + useSafeAreaInsets().bottom;
}

export function Tabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const height = useTabBarHeight();
  const { tabs } = routesFor(useUser().role);

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <Covered bottom>{children}</Covered>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.quietText,
        tabBarLabelStyle: textStyles.small,
        tabBarStyle: {
          height,
          paddingTop: 2,
          backgroundColor: palette.card,
        },
      }}
    >
      {tabs.map((tab) => tabScreen(tab, t))}
    </Tab.Navigator>
  );
}
