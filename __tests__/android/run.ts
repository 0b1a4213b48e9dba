import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {omit} from 'lodash';

export const ROOT = path.resolve(__dirname, '../..');

/** Gives a command's output, or throws with everything that it printed. */
export const run = (command: string, args: string[], cwd = ROOT) => {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    env: {...omit(process.env, 'EXPO_PUBLIC_YANDEX_MAPKIT_KEY'), CI: '1'},
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')}\n${error ?? stdout + stderr}`,
    );
  }
  return stdout;
};
