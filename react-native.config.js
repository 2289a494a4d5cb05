module.exports = {
  dependencies: {
    // Without this, autolinking takes it for an Expo module and never registers it.
    'onnxruntime-react-native': {
      platforms: { android: { packageInstance: 'new OnnxruntimePackage()' } },
    },
    // iPhones sync through iCloud, so they do without Google's sign-in library.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
