import { Platform } from 'react-native';

// Below React Native 0.87, react-native-gifted-charts requires a native gradient
// module as it loads. This module must be evaluated before the app.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});
