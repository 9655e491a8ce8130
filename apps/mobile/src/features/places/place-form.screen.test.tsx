import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  aPlace,
  fill,
  HOME,
  listOf,
  refusal,
  renderScreen,
  tap,
  wait,
} from '../../../../../test/phone/index.ts';
import { PlacePicker } from '../../common/index.ts';
import { PlaceFormScreen } from './place-form.screen.tsx';
import { PlacesScreen } from './places.screen.tsx';

const POOL = { label: 'Town Pool', addressText: '3 Quay Road', lat: 52.2, lng: -1.48 };

const open = (api = {}, Subject = PlaceFormScreen) =>
  renderScreen(Subject, {
    screens: { PlaceForm: PlaceFormScreen },
    api: {
      'GET /places': listOf(HOME),
      'GET /places/search': listOf(POOL),
      'POST /places': HOME,
      ...api,
    },
  });

async function findPool() {
  await fill('Search for an address', 'pool');
  await tap('Town Pool');
}

describe('searching', () => {
  it('saves a result with its name, address and position', async () => {
    const { server } = await open();
    await findPool();

    await tap('Save');

    expect(server.sent('POST /places')).toEqual([{ id: expect.any(String), ...POOL }]);
  });

  it('asks the server only once typing pauses', async () => {
    const { server } = await open();

    for (const typed of ['p', 'po', 'pool ']) await fill('Search for an address', typed);
    await wait(300);

    expect(server.sent('GET /places/search')).toEqual([{ q: 'pool' }]);
  });

  it("doesn't repeat a house's number and street under it", async () => {
    const house = { ...POOL, label: '3 Quay Road', addressText: '3 Quay Road, Bellford' };
    await open({ 'GET /places/search': listOf(house) });

    await fill('Search for an address', 'quay');

    expect(await screen.findByText('Bellford')).toBeOnTheScreen();
  });

  it('suggests no name that a saved place has', async () => {
    await open();

    await findPool();

    expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();
  });

  it('points to the map when nothing matches', async () => {
    await open({ 'GET /places/search': listOf() });

    await fill('Search for an address', 'xyzzy');

    expect(await screen.findByText(/Nothing matches that/)).toBeOnTheScreen();
  });

  it('says at saving that a place is outside the area', async () => {
    await open({ 'POST /places': refusal(409, 'outsideArea', 'That is outside the area.') });
    await findPool();

    await tap('Save');

    expect(screen.getByText('That is outside the area.')).toBeOnTheScreen();
  });
});

describe('the pin', () => {
  it('saves the spot that the map was moved to', async () => {
    const { server } = await open();
    await tap('Drop a pin on the map');
    fireEvent(screen.getByTestId('map', { includeHiddenElements: true }), 'moved', {
      lat: 52.205,
      lng: -1.505,
    });
    await tap('Use this spot');
    await tap('School');
    await fill('Address', 'Side gate');

    await tap('Save');

    expect(server.sent('POST /places')).toMatchObject([
      { label: 'School', addressText: 'Side gate', lat: 52.205, lng: -1.505 },
    ]);
  });

  it('gives way to the search on Back', async () => {
    const { navigation } = await open();
    await tap('Drop a pin on the map');

    act(() => navigation.goBack());

    expect(screen.getByLabelText('Search for an address')).toBeOnTheScreen();
  });

  it("is ready to use at the parent's own location", async () => {
    const { device } = await open();
    device.location.current.mockResolvedValue({ lat: 52.2, lng: -1.5 });

    await tap('Use my location');

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeEnabled();
  });

  it.each([
    ['is refused', 'denied', null, /can't use your location/],
    ['is unknown', 'granted', null, /couldn't tell where you are/],
    ['is in Tokyo', 'granted', { lat: 35.7, lng: 139.7 }, /outside the area/],
  ])('points back to typing when the location %s', async (_case, permission, fix, advice) => {
    const { device } = await open();
    device.location.request.mockResolvedValue(permission);
    device.location.current.mockResolvedValue(fix);

    await tap('Use my location');

    expect(screen.getByText(advice)).toBeOnTheScreen();
  });
});

describe('a saved place', () => {
  it('is renamed without being moved', async () => {
    const { server } = await open({ 'PATCH /places/place-home': HOME }, PlacesScreen);
    await tap('Home');
    await fill('Name', "Mum's");

    await tap('Save');

    expect(server.sent('PATCH /places/place-home')).toEqual([
      { label: "Mum's", addressText: HOME.addressText, lat: HOME.lat, lng: HOME.lng },
    ]);
  });

  it('keeps its name when it moves to a search result', async () => {
    const { server } = await open({ 'PATCH /places/place-home': HOME }, PlacesScreen);
    await tap('Home');
    await tap('Search again');
    await findPool();

    await tap('Save');

    expect(server.sent('PATCH /places/place-home')).toEqual([{ ...POOL, label: 'Home' }]);
  });

  it("says why it can't be deleted", async () => {
    const inUse = refusal(409, 'placeInUse', 'A package uses this place.');
    await open({ 'DELETE /places/place-home': inUse }, PlacesScreen);
    await tap('Home');
    await tap('Delete place');

    await tap('Delete place');

    expect(screen.getByText('A package uses this place.')).toBeOnTheScreen();
  });
});

it('a place added from a picker comes back chosen', async () => {
  function Booking() {
    const [placeId, setPlaceId] = useState(null);
    return <PlacePicker label="Destination" value={placeId} onChange={setPlaceId} />;
  }
  const { server } = await open({}, Booking);
  server.reply({ 'GET /places': () => listOf(HOME, ...server.sent('POST /places').map(aPlace)) });
  await tap('Destination: Choose a place');
  await tap('Add a new place');
  await findPool();

  await tap('Save');

  expect(screen.getByRole('button', { name: 'Destination: Town Pool' })).toBeOnTheScreen();
});
