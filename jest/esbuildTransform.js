const {transformSync} = require('esbuild');

exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'ts',
    format: 'cjs',
    target: 'node20',
    supported: {'dynamic-import': false},
    // As Babel does for the app: constructor parameters are assigned before fields.
    tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
    sourcemap: true,
  });
