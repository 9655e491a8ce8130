import { expect, it } from 'vitest';
import { stopsAhead } from './stops-ahead.ts';

const DONE_AT = '2027-03-08T07:30:00Z';

it('the ETA is for the pickup until the child is aboard', () => {
  const stops = [{ kind: 'pickup' }, { kind: 'dropoff' }];

  expect(stopsAhead({ status: 'arrived', stops })).toEqual([{ kind: 'pickup' }]);
});

it("with the child aboard, the ETA is by way of the stops that aren't done", () => {
  const stops = [
    { kind: 'pickup', doneAt: DONE_AT },
    { kind: 'stop', doneAt: DONE_AT },
    { kind: 'stop', doneAt: null },
    { kind: 'dropoff', doneAt: null },
  ];

  expect(stopsAhead({ status: 'onboard', stops })).toEqual(stops.slice(2));
});
