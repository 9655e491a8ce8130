import { readTable } from './read-table.ts';

/**
 * Everyone sends the route's one sample from dev/samples, which is valid and names real records.
 * The rightful caller is the sample's own. A viewer holds a share link to one of the family's rides,
 * and a newcomer has signed in and chosen no role.
 */
export const ACCESS = readTable(`
                                      rightful  stranger  viewer  newcomer  other parent  other driver  agent
GET /health                           200       200       200     200       200           200           200
GET /service                          200       200       200     200       200           200           200
GET /openapi.json                     200       200       200     200       200           200           200
POST /auth/otp                        204       204       204     204       204           204           204
POST /auth/verify                     200       200       200     200       200           200           200
GET /files/:id                        200       200       200     200       200           200           200
GET /shared-rides/:token              200       200       200     200       200           200           200
GET /map/tiles.pmtiles                200       200       200     200       200           200           200
GET /map/glyphs/:font/:range          200       200       200     200       200           200           200
GET /share/:token                     200       200       200     200       200           200           200
GET /console                          200       200       200     200       200           200           200
GET /console/:queue                   200       200       200     200       200           200           200
GET /console/:queue/:id               200       200       200     200       200           200           200
GET /assets/:name                     200       200       200     200       200           200           200

POST /auth/sign-out                   204       401       401     204       204           204           204
POST /me                              201       401       401     201       201           409           403
GET /me                               200       401       401     403       200           200           200
PATCH /me                             200       401       401     403       200           200           200
GET /me/deletion/preview              200       401       401     403       200           200           403
POST /me/deletion                     200       401       401     403       200           200           403
DELETE /me/deletion                   200       401       401     403       200           200           403
GET /notifications                    200       401       401     403       200           200           200
POST /notifications/read              204       401       401     403       204           204           204
GET /notifications/settings           200       401       401     403       200           200           200
PUT /notifications/settings           200       401       401     403       200           200           200
PUT /notifications/push-token         204       401       401     403       204           204           204
GET /messages                         200       401       401     403       404           404           403
POST /messages/:id/seen               204       401       401     403       404           404           403
POST /sos                             201       401       401     403       201           201           403
GET /sos/:id                          200       401       401     403       404           404           403

GET /children                         200       401       401     403       200           403           403
POST /children                        201       401       401     403       404           403           403
PATCH /children/:id                   200       401       401     403       404           403           403
DELETE /children/:id                  204       401       401     403       404           403           403
PUT /children/:id/photo               200       401       401     403       404           403           403
DELETE /children/:id/photo            200       401       401     403       404           403           403
GET /places                           200       401       401     403       200           403           403
POST /places                          201       401       401     403       201           403           403
PATCH /places/:id                     200       401       401     403       404           403           403
DELETE /places/:id                    204       401       401     403       404           403           403
GET /places/search                    200       401       401     403       200           403           403
GET /balance                          200       401       401     403       200           403           403
POST /balance/purchases               201       401       401     403       404           403           403
POST /payments/confirm                200       401       401     403       404           403           403
GET /payments                         200       401       401     403       200           403           403
GET /payments/:id                     200       401       401     403       404           403           403
GET /payments/:id/receipt             200       401       401     403       404           403           403
GET /payments/:id/receipt.pdf         200       401       401     403       404           403           403

POST /packages/quote                  200       401       401     403       404           403           403
POST /packages                        201       401       401     403       404           403           403
GET /packages                         200       401       401     403       200           403           403
GET /packages/:id                     200       401       401     403       404           403           403
DELETE /packages/:id                  204       401       401     403       404           403           403
GET /packages/:id/statement           200       401       401     403       404           403           403
POST /packages/:id/make-up-rides      201       401       401     403       404           403           403
POST /packages/:id/times/preview      200       401       401     403       404           403           403
PUT /packages/:id/times               200       401       401     403       404           403           403
PUT /packages/:id/renewal             200       401       401     403       404           403           403
POST /packages/:id/renew              201       401       401     403       404           403           403
GET /packages/:id/cancellation        200       401       401     403       404           403           403
POST /packages/:id/cancel             204       401       401     403       404           403           403
POST /days-off/preview                200       401       401     403       404           403           403
POST /days-off                        201       401       401     403       404           403           403
GET /days-off                         200       401       401     403       200           403           403
DELETE /days-off/:id                  200       401       401     403       404           403           403

POST /route                           200       401       401     403       200           200           200
POST /rides/timing                    200       401       401     403       404           403           403
POST /rides/quote                     200       401       401     403       404           403           403
POST /rides                           201       401       401     403       404           403           403
GET /rides                            200       401       401     403       200           200           403
GET /rides/:id                        200       401       401     403       404           404           200
GET /rides/:id/trail                  200       401       401     403       404           403           200
POST /rides/:id/reschedule            200       401       401     403       404           403           403
POST /rides/:id/running-late          200       401       401     403       404           403           403
GET /rides/:id/cancellation           200       401       401     403       404           403           403
POST /rides/:id/cancel                200       401       401     403       404           403           403
POST /rides/:id/rating                201       401       401     403       404           403           403
GET /rides/:id/rating                 200       401       401     403       404           403           200
POST /rides/:id/shares                201       401       401     403       404           403           403
GET /rides/:id/sos                    200       401       401     403       404           403           403
GET /rides/:id/shares                 200       401       401     403       404           403           403
DELETE /shares/:id                    200       401       401     403       404           403           403

GET /driver                           200       401       401     403       403           200           403
GET /driver/documents                 200       401       401     403       403           200           403
PUT /driver/documents                 200       401       401     403       403           200           403
PUT /driver/online                    200       401       401     403       403           200           403
PUT /driver/position                  204       401       401     403       403           204           403
GET /driver/earnings                  200       401       401     403       403           200           403
GET /driver/offers                    200       401       401     403       403           200           403
POST /rides/:id/accept                200       401       401     403       403           404           403
POST /rides/:id/decline               204       401       401     403       403           404           403
POST /rides/:id/hand-back             204       401       401     403       403           404           403
POST /rides/:id/start                 200       401       401     403       403           404           403
POST /rides/:id/arrive                200       401       401     403       403           404           403
POST /rides/:id/pick-up               200       401       401     403       403           404           403
POST /rides/:id/child-absent          200       401       401     403       403           404           403
POST /rides/:id/stop-done             200       401       401     403       403           404           403
POST /rides/:id/drop-off              200       401       401     403       403           404           403
POST /rides/:id/pings                 204       401       401     403       403           404           403

GET /support/counts                   200       401       401     403       403           403           200
GET /support/sos                      200       401       401     403       403           403           200
GET /support/sos/:id                  200       401       401     403       403           403           200
POST /support/sos/:id/acknowledge     200       401       401     403       403           403           200
POST /support/sos/:id/resolve         200       401       401     403       403           403           200
GET /support/alerts                   200       401       401     403       403           403           200
GET /support/alerts/:id               200       401       401     403       403           403           200
POST /support/alerts/:id/close        200       401       401     403       403           403           200
GET /support/rides/:id                200       401       401     403       403           403           200
POST /support/rides/:id/complete      200       401       401     403       403           403           200
POST /support/rides/:id/cancel        200       401       401     403       403           403           200
POST /support/rides/:id/hand-back     200       401       401     403       403           403           200
GET /support/people                   200       401       401     403       403           403           200
GET /support/people/:id               200       401       401     403       403           403           200
GET /support/people/:id/rides         200       401       401     403       403           403           200
GET /support/drivers                  200       401       401     403       403           403           200
GET /support/drivers/:id              200       401       401     403       403           403           200
POST /support/drivers/:id/approve     200       401       401     403       403           403           200
POST /support/drivers/:id/reject      200       401       401     403       403           403           200
POST /support/drivers/:id/suspend     200       401       401     403       403           403           200
GET /support/tickets                  200       401       401     403       403           403           200
GET /support/tickets/:id              200       401       401     403       403           403           200
GET /support/tickets/:id/messages     200       401       401     403       403           403           200
POST /support/tickets/:id/messages    201       401       401     403       403           403           201
POST /support/tickets/:id/close       200       401       401     403       403           403           200
GET /support/payments                 200       401       401     403       403           403           200
GET /support/payments/:id             200       401       401     403       403           403           200
POST /support/payments/:id/refunds    201       401       401     403       403           403           201
GET /support/balances/:id             200       401       401     403       403           403           200
POST /support/balances/:id/transfers  201       401       401     403       403           403           201
`);

export const ROUTES = [...new Set(ACCESS.map(([route]) => route))];
