import { expoExport } from './expo-export.mjs';

// Exports the Wear OS app: `android` is its real bundle, and `web` is what the browser tests drive.
const platform = process.argv[2];

expoExport(`--platform ${platform} --output-dir dist-${platform}`, { cwd: 'watch/wear' });
