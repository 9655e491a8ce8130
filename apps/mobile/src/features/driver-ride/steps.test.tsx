import { stopsThrough } from '@homebell/domain';
import { screen, within } from '@testing-library/react-native';
import {
  aPlace,
  aRide,
  HOME,
  refusal,
  SCHOOL,
  tap,
  wait,
} from '../../../../../test/phone/index.ts';
import { northOf, phoneAt } from '../streaming/streaming.fixtures.tsx';
import { openDriverRide } from './driver-ride.fixtures.ts';

const LIBRARY = aPlace({ id: 'place-library', label: 'Library', ...northOf(SCHOOL, -100) });
const VIA_LIBRARY = { stops: stopsThrough([HOME, LIBRARY, SCHOOL]) };

const button = (name) => screen.queryByRole('button', { name });
const sheet = () => within(screen.getByTestId('sheet'));

describe('Start', () => {
  it('begins the ride and its stream', async () => {
    const { remote, device } = await openDriverRide('assigned');

    await tap('Start');

    expect([remote.ride.status, device.isStreaming()]).toEqual(['driverArriving', true]);
  });

  it('says that it needs a signal, and can be tapped again', async () => {
    const { remote } = await openDriverRide('assigned');
    remote.hasSignal = false;

    await tap('Start');

    expect(screen.getByText(/We couldn't reach Homebell/)).toBeOnTheScreen();
    expect(button('Start')).toBeEnabled();
  });

  it('gives way to the request for location while that is missing', async () => {
    const device = phoneAt(HOME);
    device.location.permission.mockResolvedValue('askable');

    await openDriverRide('assigned', { device });

    expect(button('Start')).toBeNull();
    expect(button('Allow location')).toBeEnabled();
  });
});

describe('at the pickup', () => {
  it.each([
    ['driverArriving', 'Arrived'],
    ['arrived', 'Child picked up'],
  ])('while %s, "%s" is disabled 400 m away and says why', async (status, step) => {
    await openDriverRide(status, { at: northOf(HOME, 400) });

    expect(button(step)).toBeDisabled();
    expect(screen.getByText("You're 400 m from the pickup. Get within 150 m.")).toBeOnTheScreen();
  });

  it('further off, the distance is in kilometres', async () => {
    await openDriverRide('driverArriving', { at: northOf(HOME, 1979) });

    expect(screen.getByText("You're 2.0 km from the pickup. Get within 150 m.")).toBeOnTheScreen();
  });

  it('exactly 150 m away is near enough', async () => {
    const { remote } = await openDriverRide('driverArriving', { at: northOf(HOME, 150) });

    await tap('Arrived');

    expect(remote.ride.status).toBe('arrived');
  });

  it('a position from more than half a minute ago is not used for a step', async () => {
    const { device } = await openDriverRide('driverArriving');

    await device.moveTo(null);
    await wait(35_000);

    expect(screen.getByText('Waiting for your position…')).toBeOnTheScreen();
  });

  it("the child's photo is shown before anything is sent", async () => {
    const child = { ...aRide().child, photoUrl: 'https://homebell.test/files/ari' };
    const { remote } = await openDriverRide('arrived', { changes: { child } });

    await tap('Child picked up');

    const photo = sheet().getByTestId('photo', { includeHiddenElements: true });
    expect([photo.props.source.uri, remote.steps()]).toEqual([child.photoUrl, []]);
  });

  it('a child with no photo is checked by name and age', async () => {
    await openDriverRide('arrived');

    await tap('Child picked up');

    expect(sheet().getByText('Ari')).toBeOnTheScreen();
    expect(sheet().getByText('8 years old')).toBeOnTheScreen();
  });

  it('a pickup with no signal moves the ride on, and says that it is saved', async () => {
    const { remote } = await openDriverRide('arrived');
    remote.hasSignal = false;

    await tap('Child picked up');
    await tap('This is Ari');
    await wait(4000);

    expect(button('Dropped off')).toBeEnabled();
    expect(screen.getByText(/^1 step is saved/)).toBeOnTheScreen();
  });

  it('a step that the server refuses is undone, with the reason', async () => {
    const { remote, server } = await openDriverRide('driverArriving');
    server.reply({ [`POST /rides/${remote.ride.id}/arrive`]: refusal(409, 'tooFar', 'Too far.') });

    await tap('Arrived');

    expect(screen.getByRole('alert')).toHaveTextContent(/“Arrived” didn't count.*Too far/);
    expect(button('Arrived')).toBeOnTheScreen();
  });

  it('a pickup on a ride that was lost meanwhile sends the driver to support', async () => {
    const { remote } = await openDriverRide('arrived');
    remote.ride = null;

    await tap('Child picked up');
    await tap('This is Ari');

    expect(await screen.findByText('Is the child in your car?')).toBeOnTheScreen();
  });
});

describe("a child who doesn't come", () => {
  it("can't be reported before 10 minutes after the pickup time", async () => {
    await openDriverRide('arrived', { now: '2027-03-15T07:39:50Z' });

    expect(button("Child didn't come")).toBeNull();
    expect(screen.getByText(/Please wait until 07:40/)).toBeOnTheScreen();
  });

  it('can be reported from then on, which ends the ride', async () => {
    const { remote } = await openDriverRide('arrived', { now: '2027-03-15T07:40:00Z' });

    await tap("Child didn't come");
    await tap('End the ride');

    expect(remote.ride.status).toBe('cancelled');
    expect(screen.getByText("The child didn't come")).toBeOnTheScreen();
  });
});

describe('with the child aboard', () => {
  it("a double tap on Stop done doesn't drop the child off as well", async () => {
    const { remote } = await openDriverRide('onboard', { at: LIBRARY, changes: VIA_LIBRARY });

    await tap('Stop done');
    await tap('Dropped off');

    expect(remote.steps()).toMatchObject([{ kind: 'stopDone', stopOrder: 1 }]);
  });

  it('Stop done far from the stop asks first', async () => {
    await openDriverRide('onboard', { at: northOf(LIBRARY, -1200), changes: VIA_LIBRARY });

    await tap('Stop done');

    expect(sheet().getByText('The stop is 1.2 km away')).toBeOnTheScreen();
  });

  it('a drop-off at the destination ends the ride and its stream', async () => {
    const { remote, device } = await openDriverRide('onboard', { at: SCHOOL });

    await tap('Dropped off');

    expect([remote.ride.status, device.isStreaming()]).toEqual(['completed', false]);
  });

  it("a distant drop-off isn't sent without a reason", async () => {
    const { remote } = await openDriverRide('onboard', { at: northOf(SCHOOL, 151) });
    await tap('Dropped off');

    await tap('Drop off here');

    expect(sheet().getByText('Please fill this in.')).toBeOnTheScreen();
    expect(remote.steps()).toEqual([]);
  });

  it('a distant drop-off is sent with its reason', async () => {
    const { remote } = await openDriverRide('onboard', { at: northOf(SCHOOL, 300) });
    await tap('Dropped off');
    await tap('The road is closed');

    await tap('Drop off here');

    expect(remote.steps()).toMatchObject([{ kind: 'dropOff', reason: 'The road is closed' }]);
  });
});
