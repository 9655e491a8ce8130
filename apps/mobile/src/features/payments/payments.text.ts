export const payments = {
  title: 'Payments',
  empty: {
    title: 'No payments yet',
    message: 'Your payments, refunds and receipts will be here.',
    action: 'Set up a package',
  },
  statuses: {
    created: 'Not paid yet',
    failed: 'Declined',
    paid: 'Paid',
    partlyRefunded: '{{amount}} refunded',
    refunded: 'Refunded in full',
  },
  balance: {
    title: 'Your Homebell balance',
    about: 'Rides and renewals are paid from it, and refunds go back to it.',
    topUp: 'Ask support to top up',
  },
  receipt: {
    title: 'Receipt',
    from: 'Homebell',
    total: 'Total paid',
    lateFees: 'Late fees',
    aboutFees: "A fee is kept from its ride's fare. It isn't charged on top.",
    share: 'Share PDF',
  },
} as const;
