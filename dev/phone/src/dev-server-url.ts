/** The dev server runs on the machine that serves the app's code. */
export function devServerUrl(bundleHost: string): string {
  return `http://${bundleHost}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}
