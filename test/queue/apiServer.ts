import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';

import { getDatabaseUrl, getLoopbackUrl } from '../../dev/stack/addresses';
import { dropDatabase, runQuery } from '../../dev/stack/database';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import { createApiCommand, prepareStack, waitUntilResponding } from '../../dev/stack/processes';
import { createOrganisation, type Organisation } from '../browser/organisation';

export interface ApiServer {
  url: string;
  organisation: Organisation;
  employeeIds: string[];
  selectRows<Row>(sql: string): Promise<Row[]>;
  /** Kills the process with SIGKILL and starts another. */
  restartProcess(whileStopped?: () => Promise<void>): Promise<void>;
}

/** Copies one employee, which is far faster than a request for each. */
async function createEmployees(databaseUrl: string, organisation: Organisation, count: number) {
  await organisation.createEmployee({ name: 'Amara Okafor' });
  const { rows } = await runQuery(
    databaseUrl,
    `INSERT INTO employees
     SELECT copy.* FROM employees, generate_series(1, $1::int) AS copy_index,
       jsonb_populate_record(
         employees, jsonb_build_object('id', gen_random_uuid(), 'number', 'E' || copy_index)
       ) AS copy
     RETURNING id`,
    [count],
  );
  return rows.map((row): string => row.id);
}

/** Runs the real API on its own database and port for the duration of `runScenario`. */
export async function runWithApiServer<Result>(
  employeeCount: number,
  runScenario: (server: ApiServer) => Promise<Result>,
) {
  await checkPrerequisites();
  const databaseName = `lintel_queue_${process.pid}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const ports = { api: await getPort(), smtp: await getPort(), preview: 0, mailbox: 0 };
  const config = { databaseName, dataDirectory: path.resolve('build', databaseName), ports };
  const url = getLoopbackUrl(ports.api);
  let apiProcess: ChildProcess | undefined;

  async function startProcess() {
    const { command, ...options } = createApiCommand(config);
    const [program, ...programArguments] = command.split(' ');
    apiProcess = spawn(program, programArguments, { ...options, stdio: 'inherit' });
    await waitUntilResponding(`${url}/health`);
  }

  async function killProcess() {
    if (apiProcess?.kill('SIGKILL')) {
      await once(apiProcess, 'exit');
    }
  }

  await prepareStack(config);
  try {
    await startProcess();
    const organisation = await createOrganisation(url);
    return await runScenario({
      url,
      organisation,
      employeeIds: await createEmployees(databaseUrl, organisation, employeeCount),
      selectRows: async sql => (await runQuery(databaseUrl, sql)).rows,
      restartProcess: whileStopped => killProcess().then(whileStopped).then(startProcess),
    });
  } finally {
    await killProcess();
    await dropDatabase(databaseName);
    await rm(config.dataDirectory, { recursive: true });
  }
}
