const { getSentryExpoConfig } = require('@sentry/react-native/metro')
const { withUniwindConfig } = require('uniwind/metro')

// Session replay is never turned on, because it would record forms.
module.exports = withUniwindConfig(getSentryExpoConfig(__dirname, { includeWebReplay: false }), {
  cssEntryFile: './theme.css',
})
