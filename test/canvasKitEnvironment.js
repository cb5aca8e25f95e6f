// For tests that draw charts. Name it in the file's @jest-environment docblock.
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const preset = require('jest-expo/src/preset/nativeEnvironment.js');

module.exports = class extends (preset.default ?? preset) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
