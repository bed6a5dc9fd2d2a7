import { createStore } from 'zustand/vanilla';

import { parseJsonObject } from '../services/parseJsonObject';

/**
 * Holds the API's TokenResponse, or null for a guest. Its token and user id are
 * one keychain value, so a token is never paired with another account's rows.
 */
export const createCredentialsStore = async ({
  tokenStorage,
  isNewInstall,
}) => {
  const readCredentials = async () => {
    // The iOS keychain survives an uninstall.
    if (isNewInstall) {
      await tokenStorage.clearToken();
      return null;
    }
    return parseJsonObject(await tokenStorage.readToken());
  };
  const initialCredentials = await readCredentials().catch(() => null);

  return createStore(setState => ({
    credentials: initialCredentials,

    saveCredentials: async credentials => {
      await tokenStorage.writeToken(JSON.stringify(credentials));
      setState({ credentials });
    },

    clearCredentials: () => {
      setState({ credentials: null });
      return tokenStorage.clearToken();
    },
  }));
};
