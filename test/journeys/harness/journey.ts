import { test as base, expect } from '@playwright/test';
import { callerOf } from '../../harness/people.ts';
import { toGeolocation } from './phone.ts';
import { servePreview } from './preview.ts';
import { startSchoolWeek, startServerHost } from './server.ts';

const PHONE_SCREEN = { width: 390, height: 844 };

function storing(origin, entries) {
  const localStorage = Object.entries(entries)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  preview: [
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview);
      preview.stop();
    },
    { scope: 'worker' },
  ],

  serverHost: [
    async ({}, use) => {
      const host = await startServerHost();
      await use(host);
      await host.exit();
    },
    { scope: 'worker' },
  ],

  /** A server for this journey alone. The helpers in test/harness take it as it is. */
  async server({ serverHost }, use) {
    const server = { url: await serverHost.startServer() };
    await use({ ...server, ...(await startSchoolWeek(server)), stranger: callerOf(server) });
    await serverHost.stopServer();
  },

  /** Opens an address in a browser of its own. An uncaught error there fails the journey. */
  async openPage({ browser, server }, use) {
    const contexts = [];
    const errors = [];
    await use(async (url, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** Opens the app on a phone of its own, signed in if there is a user. */
  async openApp({ openPage, preview, server }, use) {
    await use(async (user, { path = '/', position, ...options } = {}) => {
      const stored = { 'homebell.serverUrl': server.url, 'homebell.token': user?.token };
      return openPage(path, {
        baseURL: preview.url,
        viewport: PHONE_SCREEN,
        storageState: storing(preview.url, stored),
        ...(position && { permissions: ['geolocation'], geolocation: toGeolocation(position) }),
        ...options,
      });
    });
  },

  async openConsole({ openPage, server }, use) {
    await use((agent, { path = '/console', ...options } = {}) => {
      const storageState = storing(server.url, { 'homebell.console.token': agent.token });
      return openPage(path, { storageState, ...options });
    });
  },
});

export { expect };
