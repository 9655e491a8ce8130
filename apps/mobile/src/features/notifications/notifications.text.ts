export const notifications = {
  title: 'Notifications',
  bellUnread: 'Notifications, some unread',
  unread: 'New',
  empty: {
    title: 'Nothing yet',
    parent: "We'll tell you here when a driver is found, and at every pickup and drop-off.",
    driver: "We'll tell you here about ride offers and changes to your rides.",
  },
  invitation: {
    parent: {
      title: 'Know the moment they are picked up',
      message: 'Get an alert at pickup, at drop-off, and if anything changes.',
    },
    driver: {
      title: 'Never miss an offer',
      message:
        'An offer can lapse in 30 seconds. Get an alert for each one, even when your phone is locked.',
    },
    allow: 'Turn on alerts',
  },
  settings: {
    title: 'Notification settings',
    offTitle: 'Alerts are off on this phone',
    offMessage: "You won't hear from Homebell while the app is closed, not even about an SOS.",
    optional: 'Alert me when',
    optionalNote: 'What you turn off still appears in Notifications.',
    kinds: {
      assigned: 'A driver is found',
      arriving: 'The car is nearly there',
      arrived: 'The car has arrived',
      pickedUp: 'My child is picked up',
      droppedOff: 'My child is dropped off',
      late: 'A ride is running late',
      renewed: 'A package renews',
      chat: 'I get a message',
    },
    always: 'Always on',
    alwaysNote: "These keep children safe, so they can't be turned off.",
    sos: 'SOS',
    noDriver: 'No driver found',
    changes: 'Cancelled or changed rides',
    offers: 'Ride offers and reminders',
  },
} as const;
