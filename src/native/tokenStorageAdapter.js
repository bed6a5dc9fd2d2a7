const SERVICE = 'app.storeyline.token';

export const createTokenStorageAdapter = keychain => ({
  readToken: async () => {
    try {
      const credentials = await keychain.getGenericPassword({
        service: SERVICE,
      });
      return credentials ? credentials.password : null;
    } catch {
      // An entry that cannot be decrypted must not block launch; signing in replaces it.
      return null;
    }
  },
  writeToken: async token => {
    const result = await keychain.setGenericPassword('token', token, {
      service: SERVICE,
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry ${SERVICE}`);
    }
  },
  clearToken: async () => {
    await keychain.resetGenericPassword({ service: SERVICE });
  },
});
