import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {XML} from 'expo/config-plugins';

import {ROOT, run} from './run';

const INPUTS = [
  'app.config.ts',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/assets',
];

/** Runs prebuild in a temporary copy of the project, with `files` laid over it. */
export const generateProject = (files: Record<string, string>) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const input of INPUTS) {
    fs.cpSync(path.join(ROOT, input), path.join(folder, input), {
      recursive: true,
    });
  }
  for (const [name, text] of Object.entries(files)) {
    fs.writeFileSync(path.join(folder, name), text);
  }
  fs.symlinkSync(
    path.join(ROOT, 'node_modules'),
    path.join(folder, 'node_modules'),
  );

  const prebuild = (...flags: string[]) =>
    run(
      'npm',
      [
        ...'run -s expo -- prebuild --platform android --no-install'.split(' '),
        ...flags,
      ],
      folder,
    );
  const read = (file: string) =>
    fs.readFileSync(path.join(folder, 'android', file), 'utf8');

  prebuild();
  return {
    prebuild,
    read,
    readXml: (file: string) => XML.parseXMLAsync(read(`app/src/main/${file}`)),
    /** What Gradle is told when it asks which native packages to link. */
    autolink: (command: 'resolve' | 'react-native-config') =>
      JSON.parse(
        run(
          'node',
          [
            'node_modules/expo/bin/autolinking',
            command,
            '--platform',
            'android',
            '--json',
          ],
          folder,
        ),
      ),
    remove: () => fs.rmSync(folder, {recursive: true}),
  };
};
