import {createServer} from './createServer';
import {readSettings} from './settings';

const main = async () => {
  const settings = readSettings(process.env);
  const server = await createServer(settings);
  const address = await server.listen({
    host: settings.HOST,
    port: settings.PORT,
  });
  const storage = settings.DATABASE_URL
    ? 'PostgreSQL'
    : `SQLite in ${settings.DATA_DIR}`;
  console.log(`Listening on ${address} with ${storage}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
};

main().catch(error => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
});
