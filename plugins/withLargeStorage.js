const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB. A restore holds the old data and a backup of up to 50 MB at once. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
