import type { Storage } from '../../src/device/storage';

/** Every value that a roll call service has stored, as one text. */
export function dumpRollCallStores(storage: Storage, owner: 'staff' | 'terminal') {
  return ['cache', 'changes']
    .map(name => storage.openStore(`${owner}-roll-call-${name}-v1`))
    .flatMap(store => store.getAllKeys().map(store.getString))
    .join('\n');
}
