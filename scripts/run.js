// Runs a TypeScript script on Node, with the simulator in place of the native packages.
const fs = require('node:fs');
const path = require('node:path');

const {build} = require('esbuild');

const {aliasesFor} = require('../src/simulator/aliases');

const root = path.dirname(__dirname);
const standIns = aliasesFor('node');
const [script] = process.argv.splice(2, 1);
const outfile = path.join(root, 'build', `script-${process.pid}.js`);

const simulator = {
  name: 'simulator',
  setup: plugin =>
    plugin.onResolve({filter: /./}, ({path: name, kind, resolveDir}) =>
      name in standIns
        ? plugin.resolve(standIns[name], {kind, resolveDir})
        : undefined,
    ),
};

build({
  entryPoints: [path.resolve(root, script)],
  outfile,
  bundle: true,
  platform: 'node',
  define: {__DEV__: 'false'},
  loader: {'.wav': 'empty'},
  external: [
    'expo/*',
    '@babel/*',
    ...Object.keys(require('../package.json').devDependencies),
  ],
  plugins: [simulator],
  logLevel: 'error',
}).then(() => {
  try {
    require(outfile);
  } finally {
    fs.rmSync(outfile);
  }
});
