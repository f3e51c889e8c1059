module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation; see src/native/useQrCodeOutput.ios.ts.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
