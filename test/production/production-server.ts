import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { callerOf } from '../harness/people.ts';

const built = (script) => ['-C', 'built', `backend/dist/${script}.js`];

/** Runs one of the build's commands to its end. */
export const runBuilt = (script, env, args = []) =>
  promisify(execFile)(process.execPath, [...built(script), ...args], { env });

/** What `npm start` runs, in a process of its own, called the way its proxy would call it. */
export async function startProductionServer(env) {
  const child = spawn(process.execPath, built('main'), { env });
  const exited = once(child, 'exit');
  onTestFinished(() => child.kill('SIGKILL'));

  const log = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => log.push(line));
  }
  const findPort = () => {
    if (child.exitCode !== null) throw new Error(log.join('\n'));
    return log.join().match(/Listening at \S+?:(\d+)"/)?.[1];
  };
  const port = await vi.waitUntil(findPort, { timeout: 60_000 });

  const server = {
    url: `http://127.0.0.1:${port}`,
    headers: { 'x-forwarded-proto': 'https' },
    log,
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
  return { ...server, stranger: callerOf(server) };
}
