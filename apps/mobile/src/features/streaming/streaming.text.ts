export const streaming = {
  notice: { title: 'Ride under way', body: 'The family can see the car until the ride ends.' },
  allow: 'Allow location',
  choice: { ios: 'Always', android: 'Allow all the time' },
  ask: {
    title: 'Driving needs your location',
    onRide: 'On a ride',
    onRideWhy: 'The family follows the car, even while your phone is locked.',
    online: 'Online, with the app open',
    onlineWhy: 'We offer you the rides that are near.',
    otherwise: 'At any other time',
    otherwiseWhy: "We don't follow you.",
    next: 'When your phone asks, allow your precise location and choose “{{choice}}”.',
    refused: 'In Settings, set Location to “{{choice}}” and turn on precise location.',
  },
  alarm: {
    title: "The family can't follow the car",
    notAllowed: 'Homebell needs your location all the time during a ride.',
    silent: "Your phone isn't giving its position. Check that location is switched on.",
  },
  unsent_one: '{{count}} step is saved, and will be sent when you have a signal.',
  unsent_other: '{{count}} steps are saved, and will be sent when you have a signal.',
} as const;
