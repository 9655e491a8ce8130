import { expect, it } from 'vitest';
import {
  addDriver,
  addParent,
  bodyOf,
  callerOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { PHONE, signIn } from './sign-in.fixtures.ts';

const server = useTestServer();

const signInAsNewcomer = async () => callerOf(server, (await signIn(server)).token);

it('a new number has no user until a role is chosen', async () => {
  expect((await signIn(server)).user).toBeNull();
});

it('choosing a role and a name makes the user', async () => {
  const newcomer = await signInAsNewcomer();

  await newcomer.post('/me', { role: 'parent', name: ' Maya Evans ' });

  const user = await bodyOf(newcomer.get('/me'));
  expect(user).toMatchObject({ role: 'parent', name: 'Maya Evans', phone: PHONE });
});

it.each(['07400 123456', '+44 7400 123456', '+44 (0)7400-123456', '0044 7400 123456'])(
  '%s signs in to the account of +447400123456',
  async (typed) => {
    const parent = await addParent(server, { phone: PHONE });

    expect((await signIn(server, typed)).user.id).toBe(parent.id);
  },
);

it('nobody can sign up as an agent', async () => {
  const newcomer = await signInAsNewcomer();

  await newcomer.post('/me', { role: 'agent', name: 'Jo' }).expect(400);
});

it("a role can't be changed", async () => {
  const parent = await addParent(server);

  const refusal = await refusalOf(parent.post('/me', { role: 'driver', name: 'Maya' }));

  expect(refusal).toMatchObject({ status: 409, code: 'roleChosen' });
});

it("an approved driver can't take another name by signing up again", async () => {
  const driver = await addDriver(server);

  await bodyOf(driver.post('/me', { role: 'driver', name: 'Someone Else' }));

  expect((await bodyOf(driver.get('/me'))).name).toBe(driver.name);
});

it('a user can change their name', async () => {
  const parent = await addParent(server);

  expect((await bodyOf(parent.patch('/me', { name: '李明' }))).name).toBe('李明');
});

it('a token stops working at sign-out', async () => {
  const parent = await addParent(server);

  await parent.post('/auth/sign-out');

  await parent.get('/me').expect(401);
});

it('the database never holds a token', async () => {
  const { token } = await addParent(server);

  expect(JSON.stringify(await server.db.query('SELECT * FROM sessions'))).not.toContain(token);
});
