import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { fakeDevice, renderScreen, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { SosScreen } from './sos.screen.tsx';

const screens = { Sos: SosScreen };

it("someone who can't hold a button can still raise an SOS", async () => {
  await renderScreen(SosScreen, { screens, api: { 'POST /sos': {} } });

  await tap('Send SOS without holding');

  expect(screen.getByText('Support has been alerted')).toBeOnTheScreen();
});

it("offline, it says that support hasn't been reached", async () => {
  onlineManager.setOnline(false);
  await renderScreen(SosScreen, { screens, api: { 'POST /sos': UNREACHABLE } });

  await tap('Send SOS without holding');

  expect(screen.getByText("Support hasn't been reached yet")).toBeOnTheScreen();
});

it('it says when an agent has taken the SOS', async () => {
  const api = { 'GET /sos/sos-1': { id: 'sos-1', status: 'acknowledged' } };

  await renderScreen(SosScreen, { params: { sosId: 'sos-1' }, api });

  expect(screen.getByText('An agent is on it')).toBeOnTheScreen();
});

it("it offers support's number too", async () => {
  const { device } = await renderScreen(SosScreen, { params: { sosId: 'sos-1' } });

  await tap('Call Homebell support');

  expect(device.call.mock.calls).toEqual([['+442079460000']]);
});

it("a device that can't call gives the number to dial", async () => {
  const device = { ...fakeDevice(), call: () => Promise.reject(new Error('No dialler')) };
  await renderScreen(SosScreen, { device });

  await tap('Call emergency services');

  expect(screen.getByText(/Dial 999 on another phone/)).toBeOnTheScreen();
});
