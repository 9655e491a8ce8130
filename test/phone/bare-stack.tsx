import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { View } from 'react-native';

/** The real stack's behaviour with none of its native views. Queries find only the top screen. */
function BareNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index}>
          {descriptors[key].options.headerRight?.({})}
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(BareNavigator)();

const ROUTE_NAMES = `
  Tabs Code Notifications NotificationSettings Profile Children ChildForm Places PlaceForm Payments
  DeleteAccount PackageSetup Package ChangeTimes MakeUpRide DaysOff QuickRide Payment Receipt Ride
  MoveRide Searching LiveRide ShareRide PastRide DriverOnboarding DriverRide Sos RideChat SupportChat
`.match(/\w+/g);

const Blank = () => null;

/** Has every route of the app. Those that `screens` doesn't give are blank. */
export function BareStack({ screens }) {
  const names = new Set([...ROUTE_NAMES, ...Object.keys(screens)]);
  return (
    <Stack.Navigator>
      {[...names].map((name) => (
        <Stack.Screen key={name} name={name} component={screens[name] ?? Blank} />
      ))}
    </Stack.Navigator>
  );
}
