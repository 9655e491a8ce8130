import {
  type Child,
  type DriverCard,
  type Notification,
  type Payment,
  type Place,
  type RideDetail,
  type ServiceInfo,
  stopsThrough,
  type User,
} from '@homebell/domain';

/** Every test starts on Monday 15 March 2027, at 07:00 in the area. */
export const NOW = '2027-03-15T07:00:00.000Z';

export const AREA: ServiceInfo = {
  country: 'GB',
  timeZone: 'Europe/London',
  currency: 'GBP',
  bounds: [-1.55, 52.18, -1.45, 52.22],
  center: { lat: 52.2, lng: -1.5 },
  supportPhone: '+442079460000',
  emergencyPhone: '999',
};

export const SMALL_PHONE = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

const builder =
  <Sample>(defaults: () => Sample) =>
  (changes: Partial<Sample> = {}): Sample => ({ ...defaults(), ...changes });

export const aUser = builder<User>(() => ({
  id: 'parent-1',
  role: 'parent',
  phone: '+447400123456',
  name: 'Maya Evans',
  createdAt: '2027-01-04T09:00:00.000Z',
  deletionRequestedAt: null,
}));

export const DRIVER_USER = aUser({
  id: 'driver-1',
  role: 'driver',
  phone: '+447400654321',
  name: 'Sam Okafor',
});

export const aPlace = builder<Place>(() => ({
  id: 'place-home',
  ownerId: 'parent-1',
  label: 'Home',
  addressText: '12 Mill Lane',
  lat: 52.19,
  lng: -1.51,
}));

export const HOME = aPlace();

export const SCHOOL = aPlace({
  id: 'place-school',
  label: 'Oakfield Primary',
  addressText: '1 School Road',
  lat: 52.21,
  lng: -1.49,
});

export const aChild = builder<Child>(() => ({
  id: 'child-1',
  parentId: 'parent-1',
  name: 'Ari',
  birthDate: '2019-01-20',
  schoolPlaceId: null,
  photoUrl: null,
  notes: '',
  colorIndex: 0,
}));

export const aDriverCard = builder<DriverCard>(() => ({
  name: 'Sam Okafor',
  photoUrl: null,
  vehicle: { make: 'Toyota', model: 'Corolla', plate: 'AB12 CDE', seats: 4 },
  ratingAvg: 4.8,
  ratingCount: 52,
}));

/** Ari's ride to school at 07:30 today, with no driver yet. */
export const aRide = builder<RideDetail>(() => ({
  id: 'ride-1',
  parentId: 'parent-1',
  childId: 'child-1',
  packageId: 'package-1',
  orderId: null,
  driverId: null,
  type: 'schoolAm',
  status: 'scheduled',
  scheduledAt: '2027-03-15T07:30:00.000Z',
  plannedEndAt: '2027-03-15T07:45:00.000Z',
  promisedAt: null,
  arriveBy: null,
  movedFrom: null,
  isMakeUp: false,
  endedAt: null,
  stops: stopsThrough([HOME, SCHOOL]),
  km: 3.2,
  fareMinor: 720,
  cancelledBy: null,
  cancelReason: null,
  cancelFeeMinor: 0,
  child: { name: 'Ari', age: 8, photoUrl: null, notes: '', colorIndex: 0 },
  driver: null,
  runningLateAt: null,
  etaAt: null,
  position: null,
  signalLost: false,
  timeline: [],
}));

export const aPayment = builder<Payment>(() => ({
  id: 'order-1',
  parentId: 'parent-1',
  packageId: 'package-1',
  rideId: null,
  description: 'Weekly school package',
  amountMinor: 4320,
  refundedMinor: 0,
  currency: 'GBP',
  providerRef: null,
  status: 'created',
  declineReason: null,
  receiptNo: null,
  at: NOW,
  expiresAt: '2027-03-15T07:15:00.000Z',
}));

export const aNotice = builder<Notification>(() => ({
  id: 'notice-1',
  userId: 'parent-1',
  kind: 'pickedUp',
  title: 'Ari was picked up',
  body: 'Sam is driving Ari to Oakfield Primary.',
  rideId: 'ride-1',
  packageId: null,
  sentAt: NOW,
  read: false,
}));
