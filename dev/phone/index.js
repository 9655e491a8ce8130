const { Platform } = require('react-native');

// Each side's map library fails when it is loaded on the other, so only one of these may run.
if (Platform.OS === 'web') {
  require('./src/launch-in-browser.tsx');
} else {
  require('./src/launch-on-phone.tsx');
}
