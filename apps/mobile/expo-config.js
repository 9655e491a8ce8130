const path = require('node:path');
const withAndroidTheme = require('./android-theme.js');
const { version } = require('./package.json');

/** Google Play takes an upload only if this has risen. 1.4.12 is 1004012. */
const versionCode = version.split('.').reduce((code, part) => code * 1000 + Number(part), 0);

const INDIGO = '#4F46E5';
const INDIGO_IN_THE_DARK = '#A5B0FF';

const asset = (name) => path.join(__dirname, 'assets', name);

const WHILE_USING =
  'Homebell uses your location to mark a place and to tell support where you are in an SOS. Drivers share it to get rides nearby.';
const ALWAYS =
  "While you drive a ride, Homebell shows the car to the child's family, even when your phone is locked. It stops when the ride ends.";

/** What the release and the development app have in common. */
module.exports = function expoConfig({ name, appId, googleServicesFile }) {
  return {
    name,
    slug: 'homebell',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: INDIGO,
    icon: asset('icon.png'),
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: appId,
      versionCode,
      googleServicesFile,
      // The offline cache holds children's names and addresses.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: asset('icon-foreground.png'),
        monochromeImage: asset('icon-foreground.png'),
        backgroundColor: INDIGO,
      },
    },
    plugins: [
      [withAndroidTheme, { darkPrimaryColor: INDIGO_IN_THE_DARK }],
      '@maplibre/maplibre-react-native',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 112,
          backgroundColor: '#F4F6FA',
          dark: { backgroundColor: '#0B1120' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: WHILE_USING,
          locationAlwaysAndWhenInUsePermission: ALWAYS,
          locationAlwaysPermission: ALWAYS,
          // The library links CoreMotion, and Apple wants a text for whatever is linked.
          motionUsagePermission: "Homebell doesn't read your motion activity.",
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: asset('notification.png'),
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            "Homebell uses the camera for a child's or driver's photo, and for a driver's documents.",
          photosPermission:
            "Homebell uses the photo that you choose for a child, a driver or a driver's document.",
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: asset('notification.png'), color: INDIGO, defaultChannel: 'rides' },
      ],
    ],
  };
};
