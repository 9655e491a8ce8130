export { fakeDevice } from '../../apps/mobile/src/device/device.fixtures.tsx';
export * from './actions.ts';
export * from './fake-server.ts';
export * from './render-screen.tsx';
export * from './samples.ts';
