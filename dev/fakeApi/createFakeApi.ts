import { addAccountRoutes, type FakeAccounts } from './accountRoutes';
import { createFakeRouter, type FakeRouter } from './fakeRouter';

export interface FakeApi extends FakeRouter {
  accounts: FakeAccounts;
}

/** An in-memory server with the account routes. A test adds the routes of its own area. */
export function createFakeApi(): FakeApi {
  const router = createFakeRouter();
  return { ...router, accounts: addAccountRoutes(router) };
}
