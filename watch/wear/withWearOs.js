const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const { BuildProperties, Manifest, Styles } = AndroidConfig;

const withWatchManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = [{ $: { 'android:name': 'android.hardware.type.watch' } }];
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    // Not standalone: the watch app trains without the phone, but gets its plan from it.
    Manifest.addMetaDataItemToMainApplication(application, 'com.google.android.wearable.standalone', 'false');
    return mod;
  });

/** Wear OS 3 is API 30. */
const withWearOs3 = (config) =>
  withGradleProperties(config, (mod) => {
    BuildProperties.updateAndroidBuildProperty(mod.modResults, 'android.minSdkVersion', '30');
    return mod;
  });

/** Otherwise the watch shows a white window until the first frame. */
const withBlackWindow = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
      mod.modResults = Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: { name },
        name: 'android:windowBackground',
        value: '@android:color/black',
      });
    }
    return mod;
  });

module.exports = (config) => withPlugins(config, [withWatchManifest, withWearOs3, withBlackWindow]);
