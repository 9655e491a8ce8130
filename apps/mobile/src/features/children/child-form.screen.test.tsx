import { act, screen } from '@testing-library/react-native';
import {
  aChild,
  aRide,
  fill,
  listOf,
  refusal,
  renderScreen,
  SCHOOL,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { ChildFormScreen } from './child-form.screen.tsx';

const PHOTO = { uri: 'file:///ari.jpg', name: 'ari.jpg', type: 'image/jpeg' };

async function enterChild(api = {}, { name = 'Ari', birthDate = '2019-01-20' } = {}) {
  const phone = await renderScreen(ChildFormScreen, {
    api: {
      'GET /children': listOf(),
      'GET /places': listOf(SCHOOL),
      'POST /children': aChild(),
      ...api,
    },
  });
  phone.device.pickers.date.mockResolvedValue(birthDate);
  await fill('Name', name);
  await tap(/Date of birth/);
  return phone;
}

const editAri = (api = {}, ari = aChild()) =>
  renderScreen(ChildFormScreen, {
    params: { childId: ari.id },
    api: {
      'GET /children': listOf(ari),
      'GET /places': listOf(SCHOOL),
      'PATCH /children/child-1': ari,
      ...api,
    },
  });

describe('adding a child', () => {
  it.each(["Zoë O'Brien-Łukasz", '李明', '<b>Ari</b>'])(
    'sends the name %s as typed',
    async (name) => {
      const { server } = await enterChild({}, { name });

      await tap('Save');

      expect(server.sent('POST /children')).toEqual([
        { id: expect.any(String), name, birthDate: '2019-01-20', schoolPlaceId: null, notes: '' },
      ]);
    },
  );

  it('refuses a name of spaces', async () => {
    await enterChild({}, { name: '  ' });

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
  });

  it("refuses an adult's date of birth", async () => {
    await enterChild({}, { birthDate: '1990-01-20' });

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the year of birth/);
  });

  it('refuses notes of 301 characters', async () => {
    await enterChild();
    await fill(/Notes for the driver/, 'x'.repeat(301));

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Keep this to 300 characters or fewer.');
  });

  it('retries under the same id, so no second child is made', async () => {
    const { server } = await enterChild({ 'POST /children': UNREACHABLE });
    await tap('Save');

    await tap('Retry');

    const [first] = server.sent('POST /children');
    expect(server.sent('POST /children')).toEqual([first, first]);
  });

  it('brings back what was entered when the form is opened again', async () => {
    const { unmount } = await enterChild();
    unmount();

    await renderScreen(ChildFormScreen);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ari');
  });

  it('starts blank after a save whose reply was lost, so a sibling overwrites nobody', async () => {
    const { server, unmount } = await enterChild({ 'POST /children': UNREACHABLE });
    server.reply({ 'GET /children': () => listOf(...server.sent('POST /children').map(aChild)) });
    await tap('Save');
    unmount();

    await renderScreen(ChildFormScreen);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it("stays open and says why when the photo isn't an image", async () => {
    const notImage = refusal(400, 'notAnImage', "That file isn't an image.");
    const { device } = await enterChild({ 'PUT /children/child-1/photo': notImage });
    device.files.pickPhoto.mockResolvedValue(PHOTO);
    await tap('Add a photo');
    await tap('Choose from library');

    await tap('Save');

    expect(screen.getByText("That file isn't an image.")).toBeOnTheScreen();
  });

  it('offers Settings when the camera is refused', async () => {
    const { device } = await enterChild();
    device.files.requestCamera.mockResolvedValue('denied');
    await tap('Add a photo');

    await tap('Take a photo');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('editing a child', () => {
  it('saves a school chosen from the saved places', async () => {
    const { server } = await editAri();
    await tap(/School/);
    await tap('Oakfield Primary', 'radio');

    await tap('Save');

    expect(server.sent('PATCH /children/child-1')).toMatchObject([{ schoolPlaceId: SCHOOL.id }]);
  });

  it('removes the photo', async () => {
    const ari = aChild({ photoUrl: 'https://homebell.test/files/1' });
    const { server } = await editAri({ 'DELETE /children/child-1/photo': {} }, ari);
    await tap('Change photo');
    await tap('Remove photo');

    await tap('Save');

    expect(server.sent('DELETE /children/child-1/photo')).toHaveLength(1);
  });

  it('goes back after saving, with no question', async () => {
    const { currentRoute } = await editAri();
    await fill('Name', 'Ariel');

    await tap('Save');

    expect(currentRoute()).toEqual({ name: 'Tabs' });
  });

  it('asks before Back throws a change away', async () => {
    const { navigation } = await editAri();
    await fill('Name', 'Ariel');

    act(() => navigation.goBack());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('goes back once the parent agrees to lose the change', async () => {
    const { navigation, currentRoute } = await editAri();
    await fill('Name', 'Ariel');
    act(() => navigation.goBack());

    await tap('Discard changes');

    expect(currentRoute()).toEqual({ name: 'Tabs' });
  });
});

describe('deleting a child', () => {
  it('goes back once the child is gone', async () => {
    const { server, currentRoute } = await editAri();
    await tap('Delete child');
    server.reply({ 'DELETE /children/child-1': {}, 'GET /children': listOf() });

    await tap('Delete child');

    expect(currentRoute()).toEqual({ name: 'Tabs' });
  });

  it('leads to the future rides that stand in the way', async () => {
    const { currentRoute } = await editAri({
      'DELETE /children/child-1': refusal(409, 'childHasRides', 'Cancel the rides first.'),
      'GET /rides': listOf(aRide({ scheduledAt: '2027-03-17T07:30:00.000Z' })),
    });
    await tap('Delete child');
    await tap('Delete child');

    await tap('See the rides');

    expect(currentRoute()).toEqual({
      name: 'Schedule',
      params: { childId: 'child-1', date: '2027-03-17' },
    });
  });
});
