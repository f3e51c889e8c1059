const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(
  path.join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation; see src/native/useQrCodeOutput.ios.ts.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // Its build phase uploads symbols, which requires GoogleService-Info.plist.
    '@react-native-firebase/crashlytics': {
      platforms: { ios: hasIosFirebaseConfig ? {} : { scriptPhases: [] } },
    },
  },
};
