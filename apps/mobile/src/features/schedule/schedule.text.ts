export const schedule = {
  title: 'Schedule',
  daysOff: 'Days off',
  calendar: {
    today: 'Today',
    week: { previous: 'Previous week', next: 'Next week', toggle: '{{month}}: show the month' },
    month: { previous: 'Previous month', next: 'Next month', toggle: '{{month}}: show one week' },
    renewing: 'a renewal will book more',
    rides_zero: 'no rides',
    rides_one: '{{count}} ride',
    rides_other: '{{count}} rides',
  },
  day: {
    to: 'To {{place}}',
    dayOff: 'Day off for {{names}}',
    renewing: 'Rides for {{names}} will be booked at renewal, with nothing for you to do.',
    empty: 'No rides on this day',
    quickRide: 'Book a quick ride',
  },
  packages: {
    title: 'Packages',
    add: 'Set up a package',
    emptyTitle: 'Set up the school run once',
    emptyMessage: 'The rides then book themselves.',
  },
} as const;
