const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager adds this mode by itself, but the app's one task runs on Android only. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
