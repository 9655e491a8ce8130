import Constants from 'expo-constants';

/** The https address that app.config.js built into this app. */
export function builtInServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('This build has no server address.');
  return serverUrl;
}
