export const driverOnboarding = {
  title: 'Your documents',
  welcome: {
    title: 'Get verified to drive',
    message:
      "Families trust us with their children, so we check every driver. Have your licence and your vehicle's registration to hand.",
  },
  statuses: {
    pending: {
      label: 'Pending',
      headline: "We're checking your documents",
      message: "That includes a background check. We'll tell you as soon as it's done.",
    },
    approved: {
      label: 'Approved',
      headline: "You're ready to drive",
      message: 'Go online from Today to be offered rides.',
    },
    rejected: {
      label: 'Rejected',
      headline: 'Something needs another look',
      message: 'Put it right and send your documents again.',
    },
    suspended: {
      label: 'Suspended',
      headline: "You can't drive for now",
      message: 'Support must approve you before you drive again.',
    },
  },
  reason: 'The reason',
  sections: { you: 'You', licence: 'Driving licence', vehicle: 'Vehicle', sent: 'What you sent' },
  fields: {
    licenceNo: 'Licence number',
    licenceExpiry: 'Licence expiry',
    make: 'Make',
    model: 'Model',
    plate: 'Number plate',
    seats: 'Passenger seats',
  },
  documents: {
    photo: { title: 'Photo of you', hint: 'Shown to the families' },
    licence: { title: 'Photo of your licence', hint: 'The front, in sharp focus' },
    registration: { title: 'Registration document', hint: 'A photo or a PDF' },
  },
  file: {
    picked: 'Ready to send',
    held: 'Already sent. Tap to replace it',
    missing: 'Please add this.',
    pdf: 'PDF',
    cannotOpen: "This phone can't open it.",
  },
  expiryMissing: 'Choose the date on your licence.',
  seatsWrong: 'Enter a number from {{min}} to {{max}}.',
  incomplete: 'Check the fields that are marked.',
  unchanged: 'Change a detail or a document first.',
  submit: 'Send for review',
  sent: 'Your documents have been sent',
  update: 'Update documents',
  chat: 'Chat with support',
  standDown: {
    title: 'Stop driving while we check?',
    message:
      "Changes need approval again. You'll go offline, and any rides that you have accepted will go to other drivers.",
    confirm: 'Send and go offline',
    cancel: 'Not now',
  },
} as const;
