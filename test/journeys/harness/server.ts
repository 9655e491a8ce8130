import { fork } from 'node:child_process';
import { once } from 'node:events';
import {
  addLocalDays,
  fromWallTime,
  SERVER_TIME_HEADER,
  toWallTime,
  weekdayOf,
} from '@homebell/domain';
import { add } from 'date-fns';
import { bodyOf, callerOf } from '../../harness/people.ts';

export const AREA_DIR = '.area-journeys';

/** A process that runs the built dev server, afresh for each journey. */
export async function startServerHost() {
  const host = fork('dist/dev/journeys/server-host.js', {
    execArgv: ['--conditions=built'],
    env: { ...process.env, AREA_DIR },
  });
  const exited = once(host, 'exit');

  async function nextReply() {
    const [reply] = await Promise.race([once(host, 'message'), exited.then(() => [])]);
    if (!reply) throw new Error('The dev server has died. Its output says why.');
    return reply;
  }

  function ask(message) {
    host.send(message);
    return nextReply();
  }

  await nextReply();
  return {
    /** Gives the new server's address. */
    startServer: () => ask('start'),
    stopServer: () => ask('stop'),
    async exit() {
      if (host.connected) host.disconnect();
      await exited;
    },
  };
}

/**
 * The dev clock only goes forwards, so no fixed date would do for ever. This one is always in summer
 * time, and a fortnight or more from a clock change and from the end of its month.
 */
function firstMondayOfJuneNextYear() {
  const endOfMay = `${new Date().getFullYear() + 1}-05-31`;
  return addLocalDays(endOfMay, 8 - weekdayOf(endOfMay));
}

/** Sets the server's clock to 06:00 on a Monday, and gives the means to move it on from there. */
export async function startSchoolWeek(server) {
  const stranger = callerOf(server);
  const { timeZone } = await bodyOf(stranger.get('/service'));
  const monday = firstMondayOfJuneNextYear();

  const clock = {
    /** `day(0)` is that Monday's date. */
    day: (days) => addLocalDays(monday, days),
    /** `at('07:30', 2)` is that time on Wednesday, as an instant. */
    at: (time, days = 0) => fromWallTime({ date: clock.day(days), time }, timeZone),
    /** An instant as the app shows it, such as "07:30". */
    timeOf: (instant) => toWallTime(instant, timeZone).time,
    now: async () => new Date((await stranger.get('/service')).get(SERVER_TIME_HEADER)),
    moveClockTo: (now) => bodyOf(stranger.post('/dev/clock', { now })),
    moveClockBy: async (duration) => clock.moveClockTo(add(await clock.now(), duration)),
    runDueWork: () => clock.moveClockBy({}),
  };
  await clock.moveClockTo(clock.at('06:00'));
  return clock;
}
