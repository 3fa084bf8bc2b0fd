/** Mocks react-native-keychain. */
export const { ACCESSIBLE, STORAGE_TYPE } = jest.requireActual(
  '../../node_modules/react-native-keychain/src/enums',
);

export const keychain = {
  entries: new Map<string, { password: string; options: object }>(),
  isAvailable: true,
};

export function resetKeychain() {
  keychain.entries.clear();
  keychain.isAvailable = true;
}

function assertAvailable() {
  if (!keychain.isAvailable) {
    throw new Error('E_STORAGE_ACCESS_ERROR');
  }
}

export async function getGenericPassword({ service }: { service: string }) {
  assertAvailable();
  return keychain.entries.get(service) ?? false;
}

export async function setGenericPassword(
  _: string,
  password: string,
  options: { service: string },
) {
  assertAvailable();
  keychain.entries.set(options.service, { password, options });
}

export async function resetGenericPassword({ service }: { service: string }) {
  assertAvailable();
  keychain.entries.delete(service);
}
