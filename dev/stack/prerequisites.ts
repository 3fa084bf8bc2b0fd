import { once } from 'node:events';
import { access } from 'node:fs/promises';
import { connect } from 'node:net';

import { DATABASE_URL, REDIS_URL } from './addresses';
import { runMaintenanceQuery } from './database';
import { VIRTUAL_ENVIRONMENT_BIN } from './processes';

async function connectToRedis(): Promise<void> {
  const { hostname, port } = new URL(REDIS_URL);
  const socket = connect(Number(port || 6379), hostname);
  await once(socket, 'connect');
  socket.destroy();
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with one line that says what to start or set. */
export async function checkPrerequisites(): Promise<void> {
  await access(`${VIRTUAL_ENVIRONMENT_BIN}/uvicorn`).catch(() =>
    exitWithMessage('The server packages are missing: run `poetry -C server install`.'),
  );
  await runMaintenanceQuery('SELECT 1').catch((error: Error) =>
    exitWithMessage(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message}): start it or set DATABASE_URL.`,
    ),
  );
  await connectToRedis().catch(() =>
    exitWithMessage(
      `Cannot connect to Redis at ${new URL(REDIS_URL).host}: start it or set REDIS_URL.`,
    ),
  );
}
