const { once } = require('node:events');
const { createServer } = require('node:net');

const { CommandError } = require('./processes');

async function openListener(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

const closeListener = server => once(server.close(), 'close');

/** Returns a distinct unused port for each of `names`. */
async function findFreePorts(names) {
  const servers = await Promise.all(names.map(() => openListener(0)));
  const entries = names.map((name, index) => [
    name,
    servers[index].address().port,
  ]);
  await Promise.all(servers.map(closeListener));
  return Object.fromEntries(entries);
}

async function assertPortsAreFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    try {
      await closeListener(await openListener(port));
    } catch (error) {
      throw new CommandError(
        `Port ${port} (${name}) is unavailable: ${error.code}. Stop the process that uses it.`,
      );
    }
  }
}

module.exports = { assertPortsAreFree, findFreePorts };
