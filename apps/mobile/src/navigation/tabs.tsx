import { Icon, PINNED_TEXT_LIMIT, textStyles, usePalette } from '@homebell/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../common/session/signed-in.context.ts';
import { Covered } from './route-frame.tsx';
import type { AnyTabRoute, TabParams } from './route.types.ts';
import { routesFor } from './routes-for.ts';

const HEIGHT_WITHOUT_LABEL = 44;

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

/** The library's labels either grow without limit or not at all, so we size them ourselves. */
function useLabelStyle() {
  const { fontFamily, fontSize, lineHeight } = textStyles.small;
  const scale = Math.min(useWindowDimensions().fontScale, PINNED_TEXT_LIMIT);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Tabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const labelStyle = useLabelStyle();
  const height = HEIGHT_WITHOUT_LABEL + labelStyle.lineHeight + useSafeAreaInsets().bottom;
  const { tabs } = routesFor(useUser().role);

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <Covered bottom>{children}</Covered>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.quietText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: labelStyle,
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
