module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      test: filename => filename === require.resolve('./index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          { allowlist: ['API_URL', 'PRIVACY_POLICY_URL', 'SENTRY_DSN'], quiet: true },
        ],
      ],
    },
  ],
};
