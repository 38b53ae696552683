module.exports = {
  dependencies: {
    // Its pod depends on pods that React Native no longer ships. On iOS the picker resizes.
    '@bam.tech/react-native-image-resizer': { platforms: { ios: null } },
  },
};
