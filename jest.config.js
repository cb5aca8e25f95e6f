const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');

const filesIn = (folder) => readdirSync(join(__dirname, folder)).map((file) => join(__dirname, folder, file));

const aliases = {
  '\\.css$': '<rootDir>/test/emptyModule.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  // These export only to `import`, and Jest loads everything with `require`.
  '^music-metadata$': '<rootDir>/node_modules/music-metadata/lib/core.js',
  '^file-type$': '<rootDir>/node_modules/file-type/core.js',
};

// test/fakes/@scope+name.ts stands in for the package @scope/name.
const fakes = Object.fromEntries(
  filesIn('test/fakes').map((file) => [`^${parse(file).name.replaceAll('+', '/')}$`, file]),
);

const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'nativewind',
  'victory-native',
  'd3-',
  'internmap',
  '@reduxjs',
  'react-redux',
  'immer',
  'music-metadata',
  'strtok3',
  'token-types',
  'file-type',
  'uint8array-extras',
  '@borewit',
  '@tokenizer',
  'win-guid',
  '@exodus',
  'media-typer',
];

// These touch no platform, so they run once. All others run under both phone presets.
const portableFolders = '<rootDir>/src/(training|lib|db|data|types)/';
const common = { roots: ['<rootDir>/src', '<rootDir>/test'], moduleNameMapper: { ...fakes, ...aliases } };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')}))`],
      testMatch: [`${portableFolders}**/*.test.ts`, '**/*.node.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            plugins: ['@babel/plugin-transform-dynamic-import'],
          },
        ],
      },
      setupFiles: ['<rootDir>/test/setup/seed.js'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...common,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [portableFolders, '\\.node\\.test\\.ts$'],
      transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: filesIn('test/setup'),
      transformIgnorePatterns: [
        `/node_modules/(?!(${esmPackages.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    })),
  ],
};
