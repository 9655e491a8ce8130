const { env } = require('node:process');
const { URL } = require('node:url');
const expoConfig = require('./expo-config.js');

function httpsOrigin(address = '') {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol === 'https:') return url.origin;
  throw new Error("Set PUBLIC_URL to the server's https address, such as https://rides.example.");
}

module.exports = () => ({
  ...expoConfig({
    name: 'Homebell',
    appId: env.APP_ID ?? 'app.homebell',
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
  }),
  scheme: 'homebell',
  extra: { serverUrl: httpsOrigin(env.PUBLIC_URL) },
});
