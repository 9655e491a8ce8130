export const sos = {
  title: 'Emergency',
  label: 'SOS',
  hint: 'Hold for 2 seconds to call the emergency services and alert support.',
  holdCaption: 'Hold 2 s',
  ask: {
    title: 'Hold for 2 seconds',
    message:
      'This opens a call to the emergency services, and tells Homebell support where you are.',
    sendNow: 'Send SOS without holding',
  },
  callEmergency: 'Call emergency services',
  callHomebell: 'Call Homebell support',
  callSupport: 'Call support',
  cannotCall: "This device can't make calls. Dial {{phone}} on another phone.",
  whoIsTold: {
    parent: "Drivers aren't told about your SOS.",
    driver: "During a ride, the child's parent is told too.",
  },
  progress: {
    sending: {
      title: 'Alerting support…',
      message: "Don't wait for it. If anyone is in danger, call now.",
    },
    stored: {
      title: "Support hasn't been reached yet",
      message:
        "A call works without data. Your SOS is saved: keep Homebell open, and it goes as soon as you're connected.",
    },
    open: {
      title: 'Support has been alerted',
      message: 'If anyone is in danger, speak to the emergency services first.',
    },
    acknowledged: {
      title: 'An agent is on it',
      message: 'Keep your phone close, as they may call you.',
    },
    resolved: {
      title: 'Support has closed this SOS',
      message: 'If you still need help, call now.',
    },
  },
} as const;
