const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { escapeRegExp } = require('es-toolkit');

const config = {
  resolver: {
    // Build output and emulator data, which change often and hold nothing of the app.
    blockList: new RegExp(`^${escapeRegExp(__dirname)}/(out|\\.data)/`),
  },
};

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), config),
  { includeWebReplay: false, includeWebFeedback: false },
);
