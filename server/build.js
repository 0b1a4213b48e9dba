// Bundles the server with the schemas that it shares with the app, so that
// dist/ and package.json are all that a host needs.
const fs = require('node:fs');
const path = require('node:path');

const {buildSync} = require('esbuild');

const bundle = path.join(__dirname, 'dist', 'server.js');
// Renamed into place, so that an instance starting meanwhile never reads half of it.
const outfile = `${bundle}.${process.pid}`;

buildSync({
  entryPoints: [path.join(__dirname, 'src', 'main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(require('./package.json').dependencies),
  logLevel: 'error',
});
fs.renameSync(outfile, bundle);
