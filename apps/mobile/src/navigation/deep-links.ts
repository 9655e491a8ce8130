import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './route.types.ts';

/** An id goes into a request's path, so nothing else may pass for one. */
const UUID = '([0-9a-f-]{36})';

export const linkPaths: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Schedule: 'schedule', History: 'history', Account: 'account' } },
    Notifications: 'notifications',
    Ride: `rides/:rideId${UUID}`,
    LiveRide: `rides/:rideId${UUID}/live`,
    Package: `packages/:packageId${UUID}`,
    SupportChat: 'support',
  },
};
