import pg from 'pg';

import { getDatabaseUrl } from './addresses';

export async function runQuery(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export function runMaintenanceQuery(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  return runQuery(getDatabaseUrl('postgres'), sql, values);
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const existing = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (existing.rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
