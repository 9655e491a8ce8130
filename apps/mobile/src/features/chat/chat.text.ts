export const chat = {
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  waiting: 'Waiting for a connection',
  notSent: 'Not sent. {{reason}}',
  remove: 'Remove',
  authors: { own: 'You', parent: 'The parent', driver: 'The driver', agent: 'Support' },
  ride: {
    title: 'Chat',
    parentOf: "{{child}}'s parent",
    emptyTitle: 'No messages yet',
    emptyForParent: "Drivers answer when it's safe to. Neither of you sees the other's number.",
    emptyForDriver: "Write only when you're parked. Neither of you sees the other's number.",
    noDriver: 'Chat opens when a driver takes this ride.',
    ended: 'This ride has ended, so its chat is closed.',
  },
  support: {
    title: 'Support',
    emptyTitle: 'How can we help?',
    empty:
      "Write at any hour, and we'll notify you when we reply. If it can't wait, please give us a call.",
  },
} as const;
