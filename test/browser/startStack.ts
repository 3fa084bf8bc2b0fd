import { rm } from 'node:fs/promises';
import path from 'node:path';

import concurrently from 'concurrently';
import getPort from 'get-port';

import { getDatabaseUrl, getLoopbackUrl } from '../../dev/stack/addresses';
import { dropDatabase } from '../../dev/stack/database';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import { listStackCommands, prepareStack, waitUntilReady } from '../../dev/stack/processes';

/** Playwright's global setup: a stack on its own database and ports. Returns the teardown. */
export default async function startStack() {
  await checkPrerequisites();
  const databaseName = `lintel_browser_${process.pid}`;
  const dataDirectory = path.resolve('build', databaseName);
  const ports = {
    api: await getPort(),
    preview: await getPort(),
    smtp: await getPort(),
    mailbox: await getPort(),
  };
  const config = { databaseName, dataDirectory, ports };
  await prepareStack(config);

  const outputOption = `--outDir "${dataDirectory}/preview"`;
  const viteCommand = `vite build ./dev --emptyOutDir ${outputOption} && vite preview ./dev ${outputOption}`;
  const { commands, result } = concurrently(listStackCommands(config, viteCommand), {
    killOthersOn: ['failure'],
    raw: true,
  });
  const exit = Promise.allSettled([result]);

  async function stopStack() {
    commands.forEach(command => command.kill('SIGKILL'));
    await exit;
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true });
  }

  const hasExited = await Promise.race([waitUntilReady(config), exit]);
  if (hasExited) {
    await stopStack();
    throw new Error('A process of the test stack exited during startup');
  }

  process.env.TEST_API_URL = getLoopbackUrl(ports.api);
  process.env.TEST_PREVIEW_URL = getLoopbackUrl(ports.preview);
  process.env.TEST_MAILBOX_URL = getLoopbackUrl(ports.mailbox);
  process.env.TEST_DATABASE_URL = getDatabaseUrl(databaseName);
  return stopStack;
}
