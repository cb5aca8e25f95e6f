const withAppleTargets = require('@bacons/apple-targets/app.plugin');

/** Adds watch/apple to the iOS project. Wear OS needs nothing here, since modules/wear-link links itself. */
module.exports = (config) => withAppleTargets(config, { root: './watch', match: 'apple' });
