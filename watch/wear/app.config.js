const { join } = require('node:path');
const { getConfig } = require('expo/config');

const phone = getConfig(join(__dirname, '../..'), { skipPlugins: true }).exp;
const mark = '../../assets/images/mark-light.png';

module.exports = {
  name: phone.name,
  slug: `${phone.slug}-wear`,
  version: phone.version,
  platforms: ['android', 'web'],
  icon: '../../assets/images/icon.png',
  android: {
    // The Data Layer joins only apps with the same id and signing key.
    package: phone.android.package,
    // A store listing needs a different code for each of its builds.
    versionCode: 1_000_000 + (phone.android.versionCode ?? 1),
    adaptiveIcon: { ...phone.android.adaptiveIcon, foregroundImage: mark, monochromeImage: mark },
    // A queue that came back from a cloud backup would hold workouts long since confirmed.
    allowBackup: false,
    blockedPermissions: [
      'INTERNET',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  plugins: ['./withWearOs'],
};
