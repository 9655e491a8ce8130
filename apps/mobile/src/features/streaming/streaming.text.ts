export const streaming = {
  notice: { title: 'Ride under way', body: 'The family can see the car until the ride ends.' },
  allow: 'Allow location',
  /** What each system calls its choices: in its first prompt, in its second, and in Settings. */
  choices: {
    ios: { first: 'Allow While Using App', second: 'Change to Always Allow', setting: 'Always' },
    android: {
      first: 'While using the app',
      second: 'Allow all the time',
      setting: 'Allow all the time',
    },
  },
  ask: {
    title: 'Driving needs your location',
    onRide: 'On a ride',
    onRideWhy:
      'The family follows the car, even with Homebell in the background or your phone locked.',
    online: 'Online, with the app open',
    onlineWhy: 'We offer you the rides that are near.',
    otherwise: 'At any other time',
    otherwiseWhy: "We don't follow you.",
    next: 'Your phone asks twice. Keep precise location on, and choose “{{first}}”, then “{{second}}”.',
    refused: 'In Settings, set Location to “{{setting}}” and turn on precise location.',
  },
  alarm: {
    title: 'The family may not see the car',
    notAllowed: 'Homebell needs your location all the time during a ride.',
    silent: "Your phone isn't giving its position. Check that location is switched on.",
  },
  unsent_one: '{{count}} step is saved, waiting for a signal.',
  unsent_other: '{{count}} steps are saved, waiting for a signal.',
} as const;
