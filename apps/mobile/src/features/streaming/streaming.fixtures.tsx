import {
  applyStep,
  checkStep,
  hasTakenStep,
  isLiveStatus,
  isOpenStatus,
  STEP_PATHS,
} from '@homebell/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { fakeSockets } from '../../../../../test/phone/fake-sockets.ts';
import {
  aDriverCard,
  aRide,
  DRIVER_USER,
  fakeDevice,
  HOME,
  listOf,
  NOW,
  refusal,
  renderScreen,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { resetUserStores } from '../../common/session/user-store.ts';
import { usePingOutbox } from './ping-outbox.ts';
import { PositionKeeper } from './position-keeper.tsx';
import { useStepLog } from './step-log.ts';
import { StreamKeeper } from './stream-keeper.tsx';
import { reportFixes } from './streaming.ts';

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / 111_195, lng });

export const aDriver = (changes?) => ({
  ...aDriverCard(),
  userId: DRIVER_USER.id,
  licenceNo: 'OKAFO 807156 SM9IJ',
  licenceExpiry: '2031-07-14',
  verificationStatus: 'approved',
  rejectReason: null,
  backgroundCheckDate: '2027-01-11',
  online: false,
  ...changes,
});

let ridesMade = 0;

/** Sam's ride with Ari, taken step by step to a status up to `onboard`. */
export function aDrivenRide(status, changes?) {
  const times = { promisedAt: '2027-03-15T07:30:00.000Z', startBy: '2027-03-15T07:18:00.000Z' };
  const accepted = { id: `driven-${++ridesMade}`, status: 'assigned', driverId: DRIVER_USER.id };
  return ['start', 'arrive', 'pickUp'].reduce(
    (ride, kind) => (ride.status === status ? ride : applyStep(ride, { kind, at: NOW })),
    aRide({ ...accepted, ...times, ...changes }),
  );
}

/** A phone that gives a fix every second, from wherever it was last put. */
export function phoneAt(firstPosition) {
  const device = fakeDevice();
  const { location, locationStream } = device;
  let [position, stream] = [firstPosition, undefined];
  const fixes = () =>
    position ? [{ lat: position.lat, lng: position.lng, takenAtMs: Date.now() }] : [];

  location.current.mockImplementation(async () => fixes()[0] ?? null);
  location.watch.mockImplementation((onFix) => {
    const report = () => fixes().forEach((fix) => onFix(fix));
    const timer = setInterval(report, 1000);
    report();
    return () => clearInterval(timer);
  });
  locationStream.start.mockImplementation(async () => {
    stream ??= setInterval(() => reportFixes(locationStream, fixes()), 1000);
  });
  locationStream.stop.mockImplementation(async () => {
    clearInterval(stream);
    stream = undefined;
  });

  return {
    ...device,
    isStreaming: () => stream !== undefined,
    /** Null is a phone that has lost its position. */
    async moveTo(newPosition) {
      position = newPosition;
      await wait(1000);
    },
    /** The driver changes the location permission in Settings, and comes back to the app. */
    async setPermission(permission) {
      location.permission.mockResolvedValue(permission);
      act(() => focusManager.setFocused(false));
      act(() => focusManager.setFocused(undefined));
      await wait();
    },
  };
}

/** The server's side of one ride, by the same rules. `heard` lists the steps and pings as they came. */
export function rideOnServer(first) {
  const state = { ride: first, hasSignal: true, heard: [] };
  const path = `/rides/${first.id}`;
  const gone = refusal(404, 'notFound', "We couldn't find that ride.");

  const takeStep =
    (kind) =>
    ({ body }) => {
      const step = { ...body, kind };
      state.heard.push(step);
      if (!state.ride) return gone;
      if (hasTakenStep(state.ride, step)) return state.ride;
      const whyNot = checkStep(state.ride, step);
      if (whyNot) return refusal(409, whyNot.code, whyNot.message);
      return (state.ride = applyStep(state.ride, step));
    };

  const replies = {
    [`GET ${path}`]: () => state.ride ?? gone,
    'GET /rides': ({ params }) =>
      state.ride && (!params.phase || isOpenStatus(state.ride.status))
        ? listOf(state.ride)
        : listOf(),
    [`POST ${path}/pings`]: ({ body }) => {
      state.heard.push(...body.pings.map((ping) => ({ ...ping, kind: 'ping' })));
      if (!state.ride) return gone;
      return isLiveStatus(state.ride.status) ? {} : refusal(409, 'wrongStatus', 'It is over.');
    },
  };
  for (const [kind, end] of Object.entries(STEP_PATHS))
    replies[`POST ${path}/${end}`] = takeStep(kind);

  const api = {};
  for (const [route, reply] of Object.entries(replies)) {
    api[route] = (request) => (state.hasSignal ? reply(request) : UNREACHABLE());
  }
  return Object.assign(state, {
    api,
    steps: () => state.heard.filter(({ kind }) => kind !== 'ping'),
    pings: () => state.heard.filter(({ kind }) => kind === 'ping'),
  });
}

/** Opens a screen for Sam, with the parts that run behind all of a driver's screens. */
export async function renderForDriver(Subject, options = {}) {
  const { ride, driver = aDriver(), device = phoneAt(HOME), api, now } = options;
  const remote = ride && rideOnServer(ride);
  const sockets = fakeSockets();
  const WithKeepers = (props) => (
    <>
      <Subject {...props} />
      <StreamKeeper />
      <PositionKeeper />
    </>
  );
  const app = await renderScreen(WithKeepers, {
    user: DRIVER_USER,
    device,
    now,
    params: { rideId: ride?.id },
    api: {
      'GET /driver': driver,
      'GET /driver/offers': listOf(),
      'GET /rides': listOf(),
      ...remote?.api,
      ...api,
    },
  });
  await wait();
  return { ...app, remote, sockets };
}

/** Loses all that streaming holds in memory, as when the app is killed, and reads storage again. */
export async function restartFromStorage() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetUserStores();
  await AsyncStorage.multiSet(stored);
  await Promise.all([usePingOutbox.persist.rehydrate(), useStepLog.persist.rehydrate()]);
}
