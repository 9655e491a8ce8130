import { encodePolyline, metresBetween } from '@homebell/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'zustand';
import { AREA, HOME, renderScreen, SCHOOL, tap } from '../../../../../test/phone/index.ts';
import { AreaMap } from './area-map.tsx';

const map = () => screen.getByTestId('map');

const showMap = (props?) => renderScreen(() => <AreaMap label="Map" {...props} />);

function drag(to) {
  fireEvent(map(), 'grabbed');
  fireEvent(map(), 'moved', to);
}

it('an empty map shows the whole area', async () => {
  await showMap();

  expect(map().props.viewport.bounds).toEqual(AREA.bounds);
});

it('the route is bold only from the car on', async () => {
  await showMap({ route: encodePolyline([HOME, SCHOOL]), car: AREA.center });

  const [start] = screen.getByTestId('route-ahead').props.points;
  expect(metresBetween(start, AREA.center)).toBeLessThan(15);
});

it.each([
  [600, 348],
  [250, 64],
])('a map %i high, under a card and a panel, gives %i to its focus', async (height, left) => {
  await showMap({ focus: [HOME, SCHOOL], insets: { top: 120, bottom: 24 } });

  fireEvent(map(), 'layout', { nativeEvent: { layout: { height } } });

  const { top, bottom } = map().props.viewport.padding;
  expect(height - top - bottom).toBe(left);
});

it('a single point needs no margin', async () => {
  await showMap({ focus: [HOME] });

  expect(map().props.viewport.padding).toEqual({ top: 0, right: 0, bottom: 0, left: 0 });
});

it('the camera stops following when the user moves the map', async () => {
  await showMap({ car: HOME });

  drag(SCHOOL);

  expect(map().props.isFollowing).toBe(false);
});

it('Recentre makes the camera follow again', async () => {
  await showMap({ car: HOME });
  drag(SCHOOL);

  await tap('Recentre the map');

  expect(map().props.isFollowing).toBe(true);
});

describe('a pin that was moved by hand', () => {
  const usePin = create(() => ({ point: HOME }));
  const setPin = (point) => usePin.setState({ point });
  const PinMap = () => <AreaMap label="Map" focus={[usePin().point]} onPinMoved={setPin} />;

  beforeEach(async () => {
    setPin(HOME);
    await renderScreen(PinMap);
    drag(AREA.center);
  });

  it("keeps the user's zoom", () => {
    expect(map().props.isFollowing).toBe(false);
  });

  it('still goes to a search result', () => {
    act(() => setPin(SCHOOL));

    expect(map().props.isFollowing).toBe(true);
  });
});
