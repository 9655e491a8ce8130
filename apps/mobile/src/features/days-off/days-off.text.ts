export const daysOff = {
  title: 'Days off',
  intro:
    "For holidays and sick days. School rides become credits, and we refund any you don't use. Renewal skips a period that is all days off.",
  who: 'Who is off',
  everyone: 'Everyone',
  whoMissing: 'Choose at least one child.',
  first: 'First day off',
  firstMissing: 'Choose the first day.',
  last: 'Last day off',
  add: 'Add days off',
  noChildren: {
    title: 'No children yet',
    message: 'Add a child and set up the school run. Holidays go here.',
    add: 'Add a child',
  },
  preview: {
    title: 'Take these days off?',
    oneDayTitle: 'Take this day off?',
    rides_one: '{{count}} ride · {{dates}}',
    rides_other: '{{count}} rides · {{dates}}',
    noRides: "No school rides yet, and we won't book any",
    aboard: 'The ride that is under way goes on.',
    confirm_zero: 'Save the days off',
    confirm_one: 'Cancel {{count}} ride',
    confirm_other: 'Cancel {{count}} rides',
    back: 'Go back',
    done: 'The days off are saved',
  },
  planned: {
    title: 'Planned',
    empty: 'No days off are planned.',
  },
  remove: {
    action: 'Remove {{dates}}',
    title: 'Remove these days off?',
    message:
      '{{dates}}, for {{names}}. Their rides are booked again from unspent credits, where there is still time.',
    confirm: 'Remove the days off',
    keep: 'Keep them',
    done: 'The days off are removed',
    rebooked_zero: 'No rides were booked again.',
    rebooked_one: '{{count}} ride is booked again.',
    rebooked_other: '{{count}} rides are booked again.',
    notRebooked_one:
      "{{count}} ride couldn't be: its credit is spent, it is too soon, or it clashes with another.",
    notRebooked_other:
      "{{count}} rides couldn't be: their credits are spent, they are too soon, or they clash with others.",
  },
} as const;
