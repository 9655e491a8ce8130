import { giveVerdict, submitDocuments } from '../../../../test/harness/onboarding.ts';
import { addAgent, addDriver } from '../../../../test/harness/people.ts';

export const NO_FILES = { photo: null, licence: null, registration: null };

/** Has signed up, and sent nothing yet. */
export async function addNewDriver(server) {
  const driver = await addDriver(server);
  await server.db.query('DELETE FROM drivers WHERE id = $1', [driver.id]);
  return driver;
}

/** Has sent their documents, and been given these verdicts in turn. */
export async function addReviewedDriver(server, ...verdicts) {
  const [driver, agent] = [await addNewDriver(server), await addAgent(server)];
  await submitDocuments(driver);
  for (const verdict of verdicts) await giveVerdict(agent, driver, verdict, 'A complaint');
  return { driver, agent };
}

export const storedFiles = (server) => server.db.query('SELECT id FROM files ORDER BY id');
