export const signIn = {
  phone: {
    title: 'Welcome to Homebell',
    promise: 'School rides with verified drivers, tracked live from door to gate.',
    label: 'Mobile number',
    hint: "We'll text you a code to sign in or sign up.",
    impossible: "That doesn't look like a phone number. Check the digits.",
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We texted {{length}} digits to',
    label: 'Code',
    checking: 'Checking your code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
  },
  role: {
    title: 'Tell us about you',
    question: 'How will you use Homebell?',
    parent: "I'm a parent",
    parentDetail: 'Book and follow rides',
    driver: "I'm a driver",
    driverDetail: 'Get verified and drive',
    missing: 'Choose one to continue.',
    fixed: "This can't be changed later.",
    name: 'Your name',
    otherNumber: 'Use another number',
  },
  agent: {
    title: 'This is a support account',
    message: 'Agents work in the console. Open {{address}} in a browser.',
  },
} as const;
