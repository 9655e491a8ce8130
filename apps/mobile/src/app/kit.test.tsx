import { BottomSheet, Button, Screen, Text } from '@homebell/ui';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { renderScreen, tap, wait } from '../../../../test/phone/index.ts';

// Other tests use a stand-in. The real library needs InteractionManager, which React Native warns
// that it will remove.
jest.mock('react-native-modal', () => jest.requireActual('react-native-modal'));
jest.spyOn(console, 'warn').mockImplementation(() => {});

function OpenSheet() {
  const [visible, setVisible] = useState(true);
  return (
    <BottomSheet visible={visible} title="Cancel the ride?" onClose={() => setVisible(false)}>
      <Text>It is free</Text>
    </BottomSheet>
  );
}

it('a sheet slides away when it is closed', async () => {
  await renderScreen(OpenSheet);

  await tap('Close');
  await wait(1000);

  expect(screen.queryByText('It is free')).toBeNull();
});

describe('on a phone whose text is three times the usual size', () => {
  beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3 } }));

  it("a footer's text grows to 1.4 times", async () => {
    await renderScreen(() => <Screen footer={<Button label="Save" />} />);

    expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  it("a sheet's text doubles, even if a footer opened it", async () => {
    await renderScreen(() => <Screen footer={<OpenSheet />} />);

    expect(screen.getByText('It is free')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it('text that has doubled gets twice its lines', async () => {
    await renderScreen(() => <Text numberOfLines={2}>Oakfield Primary</Text>);

    expect(screen.getByText('Oakfield Primary')).toHaveProp('numberOfLines', 4);
  });
});
