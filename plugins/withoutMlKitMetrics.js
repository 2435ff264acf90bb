// QR scanning on Android uses ML Kit, which uploads usage metrics through this service and has no
// switch for it. Removing the service from the merged manifest stops the upload.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METRICS_SERVICE_NAME =
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService';

module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== METRICS_SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': METRICS_SERVICE_NAME, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
