// Prints the style data that Metro gives a phone. Run it with NATIVEWIND_OS set to ios or android.
const { execFileSync } = require('node:child_process');
const { serialize } = require('node:v8');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
const css = execFileSync(process.execPath, tailwind, { stdio: ['ignore', 'pipe', 'ignore'] });
// `inlineRem` is as in metro.config.js.
process.stdout.write(
  serialize(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: false })),
);
