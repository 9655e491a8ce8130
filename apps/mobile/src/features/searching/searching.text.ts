export const searching = {
  answerBy: "You'll know by {{deadline}}. You can leave this screen, and we'll notify you.",
  fee: 'Cancelling now costs {{fee}}. If we find nobody, you get the whole fare back.',
  free: 'Cancelling now is free.',
  refunded: "We're sorry, nobody is coming. Your {{fare}} is refunded in full.",
  tryAgain: 'Book again',
  receipt: 'See the receipt',
} as const;
