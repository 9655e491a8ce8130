import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HEADER_OPTIONS, useNavigationTheme } from '../../navigation/navigation-look.ts';
import { RouteFrame } from '../../navigation/route-frame.tsx';
import { CodeScreen } from './code.screen.tsx';
import { PhoneScreen } from './phone.screen.tsx';
import type { SignInParams } from './sign-in.types.ts';

const Stack = createNativeStackNavigator<SignInParams>();

export function SignInNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{ ...HEADER_OPTIONS, title: 'Homebell', headerTitle: '' }}
        screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
      >
        <Stack.Screen name="Phone" component={PhoneScreen} options={{ headerShown: false }} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
