import {
  aPlace,
  aRide,
  HOME,
  listOf,
  renderScreen,
  SCHOOL,
  tap,
} from '../../../../../test/phone/index.ts';
import { familyApi } from '../packages/package.fixtures.ts';
import { QuickRideScreen } from './quick-ride.screen.tsx';

// Dragging needs more of Reanimated than its mock has.
jest.mock('react-native-reorderable-list', () => ({
  ...jest.requireActual('react-native-reorderable-list'),
  ScrollViewContainer: jest.requireActual('react-native').ScrollView,
  NestedReorderableList: jest.requireActual('react-native').FlatList,
  useReorderableDrag: () => jest.fn(),
}));

export const POOL = aPlace({ id: 'place-pool', label: 'Pool', lat: 52.2 });
export const LIBRARY = aPlace({ id: 'place-library', label: 'Library', lat: 52.205 });
export const TO_SCHOOL = { placeIds: [HOME.id, SCHOOL.id] };

export const aQuickRide = (changes?) =>
  aRide({
    type: 'quick',
    status: 'pendingPayment',
    packageId: null,
    orderId: 'order-1',
    ...changes,
  });

export const QUOTE = {
  fareMinor: 720,
  km: 3.2,
  polyline: '_p~iF~ps|U_ulLnnqC',
  scheduledAt: '2027-03-15T07:00:00.000Z',
  plannedEndAt: '2027-03-15T07:11:20.000Z',
};

export const openQuickRide = (params?, api?) =>
  renderScreen(QuickRideScreen, {
    params,
    api: {
      ...familyApi(),
      'GET /places': listOf(HOME, SCHOOL, POOL, LIBRARY),
      'POST /rides/quote': QUOTE,
      'POST /rides': ({ body }) => aQuickRide({ id: body.id }),
      ...api,
    },
  });

export async function choose(field, place) {
  await tap(new RegExp(field));
  await tap(new RegExp(`^${place.label}`), 'radio');
}
