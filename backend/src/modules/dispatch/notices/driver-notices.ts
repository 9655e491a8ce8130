import type { DriverNotice } from './ride-notices.service.ts';

export const offerCancelled: DriverNotice = ({ ride, timeOf }) => ({
  kind: 'cancelled',
  title: 'Offer cancelled',
  body: `The ${timeOf(ride.scheduledAt)} ride that you were offered has been cancelled.`,
});

export const timeToStart =
  (handBackAt: Date): DriverNotice =>
  ({ ride, timeOf }) => ({
    kind: 'startReminder',
    title: 'Time to set off',
    body: `Start your ${timeOf(ride.scheduledAt)} ride now. At ${timeOf(handBackAt)} it goes to another driver.`,
  });

export const rideTakenBack: DriverNotice = ({ ride, timeOf }) => ({
  kind: 'handedBack',
  title: 'Ride handed back',
  body: `The ${timeOf(ride.scheduledAt)} ride is no longer yours. Please don't go to the pickup.`,
});

export const childRunningLate: DriverNotice = ({ ride, timeOf }) => ({
  kind: 'runningLate',
  title: 'Running a little late',
  body: `The child for your ${timeOf(ride.scheduledAt)} ride needs a couple more minutes.`,
});
