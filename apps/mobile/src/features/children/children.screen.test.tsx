import { screen } from '@testing-library/react-native';
import {
  aChild,
  listOf,
  PENDING,
  renderScreen,
  SCHOOL,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { ChildrenScreen } from './children.screen.tsx';

const open = (children, params?) =>
  renderScreen(ChildrenScreen, {
    params,
    api: { 'GET /children': children, 'GET /places': listOf(SCHOOL) },
  });

it('a child is listed with age and school', async () => {
  await open(listOf(aChild({ schoolPlaceId: SCHOOL.id })));

  expect(await screen.findByText('8 years old Oakfield Primary')).toBeOnTheScreen();
});

it('a skeleton shows while the list loads', async () => {
  await open(PENDING);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it("a failed read doesn't look like an empty list", async () => {
  await open(UNREACHABLE);

  expect(screen.getByRole('heading')).toHaveTextContent("That didn't load");
});

it('Retry reads the list again', async () => {
  const { server } = await open(UNREACHABLE);
  server.reply({ 'GET /children': listOf(aChild()) });

  await tap('Retry');

  expect(screen.getByText('Ari')).toBeOnTheScreen();
});

it('an empty list leads to adding a child', async () => {
  const { currentRoute } = await open(listOf());

  await tap('Add a child');

  expect(currentRoute()).toEqual({ name: 'ChildForm' });
});

it("a seventh child can't be added, and the screen says why", async () => {
  await open(listOf(...[...'abcdef'].map((id) => aChild({ id }))));

  expect(screen.getByRole('button', { name: 'Add another child' })).toBeDisabled();
  expect(screen.getByText('An account can hold up to 6 children.')).toBeOnTheScreen();
});

it('a new parent is led from the first child to Package Setup', async () => {
  const { currentRoute } = await open(listOf(aChild()), { welcome: true });

  await tap('Set up school rides');

  expect(currentRoute()).toEqual({ name: 'PackageSetup' });
});
