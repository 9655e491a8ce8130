const child = (theirs) => theirs.child.id;
const place = (theirs) => theirs.home.id;
const ride = (theirs) => theirs.rides.onboard.id;
const unpaidRide = (theirs) => theirs.unpaidRide.id;
const schoolPackage = (theirs) => theirs.month.id;
const daysOff = (theirs) => theirs.tuesdayOff.id;
const order = (theirs) => theirs.unconfirmedPurchase.orderId;
const purchase = (theirs) => theirs.unconfirmedPurchase.providerRef;
const refund = (theirs) => theirs.refund.id;
const sos = (theirs) => theirs.sos.id;
const message = (theirs) => theirs.question.id;

/** The rightful caller sends a valid request, but one field holds an id of the neighbours'. */
export const FOREIGN_IDS = [
  ['POST /children', 'body.id', 404, child],
  ['POST /children', 'body.schoolPlaceId', 404, place],
  ['PATCH /children/:id', 'body.schoolPlaceId', 404, place],
  ['POST /places', 'body.id', 404, place],
  ['POST /balance/purchases', 'body.orderId', 404, order],
  ['POST /payments/confirm', 'body.orderId', 404, order],
  ['POST /payments/confirm', 'body.providerRef', 409, purchase],

  ['POST /packages/quote', 'body.childId', 404, child],
  ['POST /packages/quote', 'body.homePlaceId', 404, place],
  ['POST /packages/quote', 'body.schoolPlaceId', 404, place],
  ['POST /packages', 'body.id', 404, schoolPackage],
  ['POST /packages', 'body.childId', 404, child],
  ['POST /packages', 'body.homePlaceId', 404, place],
  ['POST /packages', 'body.schoolPlaceId', 404, place],
  ['POST /packages/:id/make-up-rides', 'body.id', 404, ride],
  ['POST /days-off/preview', 'body.childIds.0', 404, child],
  ['POST /days-off/preview', 'body.childIds.1', 404, child],
  ['POST /days-off', 'body.id', 404, daysOff],
  ['POST /days-off', 'body.childIds.0', 404, child],
  ['POST /days-off', 'body.childIds.1', 404, child],

  ['POST /rides/timing', 'body.placeIds.0', 404, place],
  ['POST /rides/timing', 'body.placeIds.1', 404, place],
  ['POST /rides/timing', 'body.placeIds.2', 404, place],
  ['POST /rides/quote', 'body.childId', 404, child],
  ['POST /rides/quote', 'body.placeIds.0', 404, place],
  ['POST /rides/quote', 'body.placeIds.1', 404, place],
  ['POST /rides/quote', 'body.placeIds.2', 404, place],
  ['POST /rides', 'body.id', 404, unpaidRide],
  ['POST /rides', 'body.childId', 404, child],
  ['POST /rides', 'body.placeIds.0', 404, place],
  ['POST /rides', 'body.placeIds.1', 404, place],
  ['POST /rides', 'body.placeIds.2', 404, place],
  ['GET /messages', 'query.rideId', 404, ride],
  ['POST /sos', 'body.id', 404, sos],

  ['POST /support/tickets/:id/messages', 'body.id', 404, message],
  ['POST /support/tickets/:id/close', 'body.lastMessageId', 409, message],
  ['POST /support/payments/:id/refunds', 'body.id', 409, refund],
  ['POST /support/balances/:id/transfers', 'body.id', 409, purchase],

  // These pass the id over. A quote stores nothing, a filter matches nothing, and an SOS must go.
  ['POST /packages/quote', 'body.id', 200, schoolPackage],
  ['POST /days-off/preview', 'body.id', 200, daysOff],
  ['POST /rides/quote', 'body.id', 200, unpaidRide],
  ['GET /rides', 'query.packageId', 200, schoolPackage],
  ['GET /rides', 'query.childId', 200, child],
  ['POST /sos', 'body.rideId', 201, ride],
];
