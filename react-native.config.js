module.exports = {
  dependencies: {
    // Without this, autolinking takes it for an Expo module and never registers it.
    'onnxruntime-react-native': {
      platforms: { android: { packageInstance: 'new OnnxruntimePackage()' } },
    },
  },
};
