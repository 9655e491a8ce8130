export const account = {
  title: 'Account',
  family: 'Family',
  driving: 'Driving',
  settings: 'Settings and help',
  rows: {
    Children: 'Children',
    Places: 'Places',
    Payments: 'Payments',
    DriverOnboarding: 'Documents and vehicle',
    NotificationSettings: 'Notification settings',
    SupportChat: 'Chat with support',
    DeleteAccount: 'Delete my account',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Homebell?',
    parent: "Booked rides go ahead, but this phone won't be told about them.",
    driver: "You'll go offline. Any rides that you have accepted stay yours.",
    onRide: 'Finish your ride first, so that the family can go on following the car.',
    unsent:
      "Something that you sent hasn't reached us yet. Get connected, and it will go by itself.",
    stay: 'Stay signed in',
  },
  profile: {
    title: 'Profile',
    name: 'Your name',
    parentHint: 'Support sees this name when you get in touch.',
    driverHint:
      'Families see this name. It must match your licence, so a change takes you offline and hands back your rides until we have approved it.',
    phone: 'The number that you sign in with',
    saved: 'Profile saved',
  },
} as const;
