import { createTokenStorageAdapter } from './tokenStorageAdapter';

const createAdapter = overrides => {
  const entries = new Map();
  return createTokenStorageAdapter({
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
    ...overrides,
  });
};

test('reads the token that was written', async () => {
  const tokenStorage = createAdapter();

  await tokenStorage.writeToken('abc');

  expect(await tokenStorage.readToken()).toBe('abc');
});

test('reads null after the token is cleared', async () => {
  const tokenStorage = createAdapter();
  await tokenStorage.writeToken('abc');

  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads null when the entry cannot be decrypted', async () => {
  const tokenStorage = createAdapter({
    getGenericPassword: () => Promise.reject({ code: 'E_AUTH_INVALIDATED' }),
  });

  expect(await tokenStorage.readToken()).toBeNull();
});

test('rejects when the keychain does not store the token', async () => {
  const tokenStorage = createAdapter({ setGenericPassword: async () => false });

  await expect(tokenStorage.writeToken('abc')).rejects.toThrow('did not store');
});
