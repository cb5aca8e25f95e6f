import { expoExport } from './expo-export.mjs';

// public/ serves the browser alone, so the export is pointed at a folder that does not exist.
expoExport('--platform android --platform ios --output-dir dist-native', {
  env: { EXPO_PUBLIC_FOLDER: 'no-public-files' },
});
