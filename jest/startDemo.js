const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const {setTimeout: sleep} = require('node:timers/promises');

const freePort = async () => {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  probe.close();
  return port;
};

/** Runs the README's `npm start` for the browser tests, unless APP_URL names one that is running. */
module.exports = async () => {
  if (process.env.APP_URL) return;
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const demo = spawn('npm', ['start', '--', '--port', port], {
    env: {...process.env, NODE_ENV: 'development', BROWSER: 'none', CI: '1'},
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  demo.unref();
  process.on('exit', () => demo.exitCode ?? process.kill(-demo.pid));

  let page;
  while (!(page = await fetch(url).catch(() => sleep(500)))) {
    if (demo.exitCode !== null) throw new Error('npm start failed');
  }
  // The first bundle takes longer than a test may.
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(url + script.replaceAll('&amp;', '&'))).arrayBuffer();
  process.env.APP_URL = url;
};
