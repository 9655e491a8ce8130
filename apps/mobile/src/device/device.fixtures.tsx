import { View } from 'react-native';

const resolving = (value?) => jest.fn(async () => value);

/** A phone that grants everything and whose user backs out of every picker. */
export function fakeDevice() {
  let token = null;
  return {
    serverUrl: 'https://homebell.test',
    tokenStore: {
      read: async () => token,
      save: async (saved) => void (token = saved),
      clear: async () => void (token = null),
    },
    location: {
      permission: resolving('granted'),
      request: resolving('granted'),
      current: resolving(null),
      lastKnown: resolving(null),
      watch: jest.fn(() => () => {}),
    },
    locationStream: { onFixes: jest.fn(), start: resolving(), stop: resolving() },
    pickers: { date: resolving(null), time: resolving(null) },
    files: {
      requestCamera: resolving('granted'),
      pickPhoto: resolving(null),
      pickDocument: resolving(null),
      toForm: resolving(new FormData()),
    },
    share: { link: resolving(), pdf: resolving() },
    push: {
      permission: resolving('granted'),
      request: resolving('granted'),
      token: resolving(null),
      onTap: jest.fn(() => () => {}),
    },
    billing: { quote: resolving(), purchase: resolving({ status: 'paid', providerRef: 'ref-1' }) },
    call: resolving(),
    openNavigation: resolving(),
    openSettings: resolving(),
    eraseTraces: resolving(),
    map: {
      /** Move it with `fireEvent(screen.getByTestId('map'), 'moved', point)`. */
      Canvas: (props) => <View testID="map" {...props} />,
      Line: ({ id, ...props }) => <View testID={id} {...props} />,
      Marker: (props) => <View testID="marker" {...props} />,
    },
    Overlay: () => null,
  };
}
