import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen, tap } from '../../../../../test/phone/index.ts';
import { PhotoSheet } from './photo-sheet.tsx';

function OpenSheet() {
  const [visible, setVisible] = useState(true);
  return (
    <PhotoSheet
      visible={visible}
      title="Photo"
      onPick={() => {}}
      onClose={() => setVisible(false)}
    />
  );
}

it("the system's picker opens only once the sheet has gone", async () => {
  const { device } = await renderScreen(OpenSheet);
  const sheetsAtEachOpening = [];
  device.files.pickPhoto.mockImplementation(async () => {
    sheetsAtEachOpening.push(screen.queryAllByTestId('sheet').length);
    return null;
  });

  await tap('Take a photo');

  expect(sheetsAtEachOpening).toEqual([0]);
});
