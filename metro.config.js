const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');
const {escapeRegExp} = require('lodash');

const {aliasesFor} = require('./src/simulator/aliases');

const config = getDefaultConfig(__dirname);
const standIns = aliasesFor('browser');

// SQLite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

// Scripts and tests write here, which must not reload the app.
config.resolver.blockList.push(
  new RegExp(`^${escapeRegExp(path.join(__dirname, 'build', path.sep))}`),
);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    (platform === 'web' && standIns[name]) || name,
    platform,
  );

module.exports = config;
