export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

/** Returns the address of another database on the server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
