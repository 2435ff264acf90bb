// react-native-ble-plx declares the location permissions a second time, capped at API 30, and
// Google Play rejects such duplicates. List this plugin before it in app.json: mods run in reverse.
const { withAndroidManifest } = require('expo/config-plugins');

module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    for (const permission of manifestConfig.modResults.manifest['uses-permission-sdk-23']) {
      permission.$['tools:node'] = 'remove';
    }
    return manifestConfig;
  });
};
