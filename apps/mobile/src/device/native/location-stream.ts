import { palettes } from '@homebell/ui/tokens';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationStream } from '../device.types.ts';
import { toLiveFixes } from './live-fixes.ts';
import { EVERY_SECOND } from './locator.ts';

const TASK = 'homebell.ride-location';

export const locationStream: LocationStream = {
  onFixes(listener) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK,
      async ({ data, error }) => {
        // An error means that there is no fix for now. The system keeps trying.
        if (!error) await listener(toLiveFixes(data.locations));
      },
    );
  },

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_SECOND,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: palettes.light.action.strong,
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    const isRunning = await Location.hasStartedLocationUpdatesAsync(TASK);
    if (isRunning) await Location.stopLocationUpdatesAsync(TASK);
  },
};
