const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its helpers and does not copy them into each module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  // zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Leaves out the Paper components that are not used.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles `import()` itself, and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
  overrides: [
    {
      exclude: filename => filename?.includes('node_modules'),
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
