const {getDefaultConfig} = require('expo/metro-config');

const {aliasesFor} = require('./src/simulator/aliases');

const config = getDefaultConfig(__dirname);
const standIns = aliasesFor('browser');

// SQLite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    (platform === 'web' && standIns[name]) || name,
    platform,
  );

module.exports = config;
