import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { aChild, fill, listOf, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { ChildFormScreen } from '../../features/children/child-form.screen.tsx';
import { ChildPicker } from './child-picker.tsx';

function Booking() {
  const [childId, setChildId] = useState(null);
  return <ChildPicker value={childId} onChange={setChildId} />;
}

it('a child added from the picker comes back chosen', async () => {
  const family = [aChild()];
  const { device } = await renderScreen(Booking, {
    screens: { ChildForm: ChildFormScreen },
    api: {
      'GET /children': () => listOf(...family),
      'POST /children': ({ body }) => {
        family.push(aChild(body));
        return aChild(body);
      },
    },
  });
  device.pickers.date.mockResolvedValue('2020-02-02');
  await tap('Add a child');
  await fill('Name', 'Bea');
  await tap(/Date of birth/);

  await tap('Save');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Bea');
});

it('a family of six is not offered a seventh', async () => {
  const six = [...'abcdef'].map((id) => aChild({ id }));

  await renderScreen(Booking, { api: { 'GET /children': listOf(...six) } });

  expect(screen.getAllByRole('radio')).toHaveLength(6);
  expect(screen.queryByText('Add a child')).toBeNull();
});
