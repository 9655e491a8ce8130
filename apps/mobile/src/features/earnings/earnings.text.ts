export const earnings = {
  title: 'Earnings',
  thisWeek: 'This week',
  week: '{{from}} to {{to}}',
  earlier: 'The week before',
  later: 'The week after',
  days: 'Earnings by day',
  rides_one: '{{count}} ride',
  rides_other: '{{count}} rides',
  lateFees_one: '{{count}} late fee',
  lateFees_other: '{{count}} late fees',
  lateFee: 'Late cancellation fee',
  driven: '{{time}} · {{km}} km',
  quietDay: 'Nothing earned on this day.',
  empty: {
    title: 'Nothing earned this week',
    pastTitle: 'Nothing earned that week',
    message:
      'You earn a share of each ride that you complete, and of the fee when a ride of yours is cancelled late.',
    action: 'Go to Today',
  },
} as const;
