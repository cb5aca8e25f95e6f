const fontkit = require('fontkit');
const preset = require('jest-expo/src/preset/nativeEnvironment.js');
const { loadYoga } = require('yoga-layout/load');

/** Yoga and fontkit are ES modules, which Node loads out here and Jest's sandbox cannot. */
module.exports = class extends (preset.default ?? preset) {
  async setup() {
    await super.setup();
    Object.assign(this.global, { fontkit, Yoga: await loadYoga(), yogaEnums: require('yoga-layout/load') });
  }
};
