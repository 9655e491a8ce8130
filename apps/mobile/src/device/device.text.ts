export const device = {
  pushChannel: 'Rides and messages',
  recentre: 'Recentre the map',
  car: 'The car',
} as const;
