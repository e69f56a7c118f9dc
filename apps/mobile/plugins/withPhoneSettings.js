// Native settings that app.json has no field for.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

// Android's default of 6 MB would hold only a few hundred questions with their logs.
const STORAGE_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

const withRoomForTheJournal = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORAGE_CAP.key), STORAGE_CAP];
    return mod;
  });

// Android cannot allow a range of addresses, so the app itself keeps plain HTTP to local ones.
const withLocalHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

// Libraries add both unasked, and a free Apple ID cannot sign an app that has either.
const withOnlyNeededEntitlements = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    if (!config.ios.usesAppleSignIn) delete mod.modResults['com.apple.developer.applesignin'];
    return mod;
  });

// Google's sign-in returns through the app's id. On iOS that is a scheme already.
function withGoogleRedirect(config) {
  config.android.scheme = config.android.package;
  return config;
}

module.exports = (config) =>
  [withRoomForTheJournal, withLocalHttp, withOnlyNeededEntitlements, withGoogleRedirect].reduce(
    (result, plugin) => plugin(result),
    config,
  );
