import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {ROOT, run} from './run';

// The two scripts that Gradle calls for each library.
const WRITE_SCHEMA =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const WRITE_SOURCES = 'node_modules/react-native/scripts/generate-specs-cli.js';

const libraries = Object.keys(dependencies)
  // React Native's own specs ship already compiled.
  .filter(library => library !== 'react-native')
  .flatMap(library => {
    const folder = path.join(ROOT, 'node_modules', library);
    const {codegenConfig} = JSON.parse(
      fs.readFileSync(path.join(folder, 'package.json'), 'utf8'),
    );
    return codegenConfig ? [{library, folder, ...codegenConfig}] : [];
  });

let output;
beforeEach(() => {
  output = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
});
afterEach(() => fs.rmSync(output, {recursive: true}));

test.each(libraries)(
  'codegen turns the specs of $library into Java',
  ({folder, name, jsSrcsDir, android}) => {
    const schema = path.join(output, 'schema.json');

    run('node', [
      WRITE_SCHEMA,
      '--platform',
      'android',
      schema,
      path.join(folder, jsSrcsDir),
    ]);
    run('node', [
      WRITE_SOURCES,
      '--platform=android',
      `--schemaPath=${schema}`,
      `--outputDir=${output}`,
      `--libraryName=${name}`,
      `--javaPackageName=${android.javaPackageName}`,
    ]);

    expect(fs.readdirSync(output, {recursive: true})).toContainEqual(
      expect.stringMatching(/\.java$/),
    );
  },
);
