const app = ['index.js', 'App.tsx', 'src'];
const shipped = [...app, 'domain', 'functions/src'];

/** Lowest first. A layer imports only from itself and the layers before it. */
const layers = [
  ['src/config', 'src/i18n', 'src/services'],
  ['src/api'],
  ['src/store'],
  ['src/hooks'],
  ['src/components'],
  ['src/screens'],
];

/** The only users of @date-fns/tz, which needs Intl features that Hermes lacks. */
const timeZoneCode = ['domain/zones.ts'];

const directions = [
  { target: shipped, from: ['dev', 'test'] },
  { target: 'domain', from: [...app, 'functions'] },
  { target: 'functions/src', from: app },
  { target: app, from: 'functions' },
  {
    target: [...app, 'domain'],
    from: timeZoneCode,
    message: 'Time-zone arithmetic runs on the server.',
  },
  ...layers.slice(0, -1).map((target, index) => ({
    target,
    from: layers.slice(index + 1).flat(),
  })),
];

const packages = {
  firebase: {
    group: ['/firebase', '/@firebase'],
    message: 'Only src/api talks to Firebase.',
  },
  server: {
    group: ['/firebase-admin', '/firebase-functions', 'node:*'],
    message: 'This code runs on phones too.',
  },
  react: {
    group: ['/react', '/react-*', '/@react-*'],
    message: 'This code runs on the server.',
  },
  timeZones: {
    group: ['@date-fns/tz'],
    message: 'Time-zone arithmetic lives in domain/zones.ts.',
  },
};

const without = (files, ...names) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: names.map(name => packages[name]) },
    ],
  },
});

/** Node and Chromium have these, so no test would miss them. A phone cannot be counted on to. */
const beyondHermes = require('./dev/beyondHermes.json');
const message = 'Hermes, which runs this code on phones, may lack it.';

const onHermes = {
  files: ['./index.js', './App.tsx', 'src/**', 'domain/**', 'dev/native/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...beyondHermes.globals.map(name => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...beyondHermes.methods.map(property => ({ property, message })),
      ...beyondHermes.statics
        .map(name => name.split('.'))
        .map(([object, property]) => ({ object, property, message })),
    ],
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/out', '/android', '/ios', '/vendor', '**/functions/lib'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: directions },
    ],
  },
  overrides: [
    without(
      ['./index.js', './App.tsx', 'src/**'],
      'firebase',
      'server',
      'timeZones',
    ),
    without(['src/api/**'], 'server', 'timeZones'),
    without(['domain/**'], 'firebase', 'server', 'react', 'timeZones'),
    without(timeZoneCode, 'firebase', 'server', 'react'),
    without(['functions/src/**'], 'firebase', 'react'),
    onHermes,
    {
      files: ['dev/simulation/audit/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['../*'],
                allowTypeImports: true,
                message: 'The auditor shares no logic with what it audits.',
              },
            ],
          },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
