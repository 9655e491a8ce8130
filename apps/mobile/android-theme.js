const {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Manifest, Styles } = AndroidConfig;

/** The date and time pickers and the text handles take this colour, which is otherwise teal. */
const withAccent = (config) =>
  withAndroidStyles(config, (styles) => {
    styles.modResults = Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return styles;
  });

const withDarkPrimary = (config, value) =>
  withAndroidColorsNight(config, (colors) => {
    colors.modResults = Colors.assignColorValue(colors.modResults, { name: 'colorPrimary', value });
    return colors;
  });

/** The app is in English, and a phone set to Arabic or Urdu would otherwise mirror its screens. */
const withLeftToRight = (config) =>
  withAndroidManifest(config, (manifest) => {
    Object.assign(Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:supportsRtl': 'false',
      // Without this, a library that says otherwise fails the build.
      'tools:replace': 'android:supportsRtl',
    });
    return manifest;
  });

/** An Expo config plugin, for the parts of Android's theme that Expo has no setting for. */
module.exports = function withAndroidTheme(config, { darkPrimaryColor }) {
  return withPlugins(config, [withAccent, [withDarkPrimary, darkPrimaryColor], withLeftToRight]);
};
