const { getSentryExpoConfig } = require('@sentry/react-native/metro')
const { withUniwindConfig } = require('uniwind/metro')

// Session replay is never turned on, because it would record forms.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false })

// A module is evaluated on first use, so a launch skips the screens that it does not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = withUniwindConfig(config, { cssEntryFile: './theme.css' })
