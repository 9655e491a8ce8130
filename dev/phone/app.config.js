const { env } = require('node:process');
const expoConfig = require('@homebell/mobile/expo-config');

const shared = expoConfig({
  name: 'Homebell Dev',
  appId: env.APP_ID ?? 'app.homebell.dev',
  googleServicesFile: env.GOOGLE_SERVICES_FILE,
});

module.exports = {
  ...shared,
  scheme: 'homebell-dev',
  platforms: [...shared.platforms, 'web'],
  web: { name: 'Homebell', favicon: shared.icon },
  // The dev server speaks plain HTTP. Android's debug builds allow that already.
  ios: { ...shared.ios, infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } } },
};
