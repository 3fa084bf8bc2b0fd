import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ConcurrentlyCommandInput } from 'concurrently';

import { getDatabaseUrl, getLoopbackUrl, REDIS_URL } from './addresses';
import { createDatabaseIfMissing } from './database';

const SERVER_DIRECTORY = path.resolve('server');
export const VIRTUAL_ENVIRONMENT_BIN = path.join(SERVER_DIRECTORY, '.venv', 'bin');
const STARTUP_TIMEOUT_MS = 300_000;

/** One running copy of Lintel: the development one, or that of a test run. */
export interface StackConfig {
  databaseName: string;
  /** An absolute path. */
  dataDirectory: string;
  ports: { api: number; preview: number; smtp: number; mailbox: number };
}

function createEnvironment({ databaseName, dataDirectory, ports }: StackConfig): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PATH: [VIRTUAL_ENVIRONMENT_BIN, path.resolve('node_modules/.bin'), process.env.PATH].join(
      path.delimiter,
    ),
    DATABASE_URL: getDatabaseUrl(databaseName),
    REDIS_URL,
    REDIS_NAMESPACE: databaseName,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
    ALLOW_REGISTRATION: 'true',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_FROM: 'lintel@example.com',
    PREVIEW_CACHE_DIRECTORY: path.join(dataDirectory, 'vite'),
    API_URL: getLoopbackUrl(ports.api),
  };
}

/** Creates the data directory, and creates and migrates the database. */
export async function prepareStack(config: StackConfig): Promise<void> {
  mkdirSync(config.dataDirectory, { recursive: true });
  await createDatabaseIfMissing(config.databaseName);
  execFileSync('alembic', ['upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: createEnvironment(config),
    stdio: 'inherit',
  });
}

export function createApiCommand(config: StackConfig): {
  command: string;
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  return {
    command: `uvicorn app.main:create_app --factory --port ${config.ports.api} --log-level warning`,
    cwd: SERVER_DIRECTORY,
    env: createEnvironment(config),
  };
}

/** Returns the API, the worker, the mail sink and the preview that `viteCommand` serves. */
export function listStackCommands(
  config: StackConfig,
  viteCommand: string,
): ConcurrentlyCommandInput[] {
  const { dataDirectory, ports } = config;
  return [
    { name: 'api', ...createApiCommand(config) },
    {
      name: 'worker',
      cwd: SERVER_DIRECTORY,
      command: `celery --quiet -A app.worker worker --beat --concurrency 1 --schedule "${dataDirectory}/schedule"`,
    },
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.mailbox}`,
    },
    { name: 'preview', command: `${viteCommand} --port ${ports.preview}` },
  ].map(command => ({ ...command, env: createEnvironment(config) }));
}

export async function waitUntilResponding(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const [result] = await Promise.allSettled([fetch(url)]);
    if (result.status === 'fulfilled' && result.value.ok) {
      return;
    }
    await sleep(250, undefined, { ref: false });
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

export async function waitUntilReady({ ports }: StackConfig): Promise<void> {
  await waitUntilResponding(`${getLoopbackUrl(ports.api)}/health`);
  await waitUntilResponding(getLoopbackUrl(ports.mailbox));
  await waitUntilResponding(getLoopbackUrl(ports.preview));
}
