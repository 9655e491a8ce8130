import { expect, it } from 'vitest';
import { at } from './dispatch.fixtures.ts';
import { handBackDeadline, startDeadline } from './start-deadline.ts';

it('a driver needs to start the cautious travel time before the promised pickup', () => {
  expect(startDeadline(at('07:30'), 480, at('07:00'))).toEqual(at('07:22'));
});

it('a driver who must leave at once has a minute to tap Start', () => {
  expect(startDeadline(at('07:05'), 480, at('07:00'))).toEqual(at('07:01'));
});

it('a driver who is reminded late still gets 5 minutes', () => {
  expect(handBackDeadline(at('07:20'), at('07:30'), at('07:28'))).toEqual(at('07:33'));
});

it('a reminder that is sent after the pickup was due buys no more time', () => {
  expect(handBackDeadline(at('07:20'), at('07:30'), at('07:33'))).toEqual(at('07:35'));
});
