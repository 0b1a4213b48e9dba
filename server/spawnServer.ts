import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';

let built = false;

/** The real server as a process of its own on loopback, for tests and benchmarks run from the project's root. */
export const spawnServer = async (settings: Record<string, string>) => {
  if (!built) execFileSync(process.execPath, ['server/build.js']);
  built = true;

  // None of the caller's environment, whose DATABASE_URL could name a real database.
  const child = spawn(process.execPath, ['server/dist/server.js'], {
    env: {NODE_ENV: 'production', PORT: '0', ...settings},
  });
  const complaints = text(child.stderr);
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const [address] = /http:\S+/.exec(String(greeting)) ?? [];
  if (!address) throw new Error(await complaints);

  return {
    address,
    kill: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
};
