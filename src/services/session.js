import {
  deleteOwnerRows,
  mergeGuestRows,
  readOwnerRows,
} from '../storage/ownerRows';
import { GUEST_OWNER_ID } from '../storage/userDatabase';
import { signInFormSchema } from './userDataSchemas';

const SIGNED_OUT_MESSAGE =
  "You've been signed out. Sign in again to see your portfolios.";
const ACCOUNT_DELETED_MESSAGE =
  'Your account was deleted, so its portfolios, filters and reports were removed from this device.';

const buildUser = credentials =>
  credentials && { id: credentials.userId, email: credentials.email };

export const createSession = ({
  credentialsStore,
  httpClient,
  userData,
  sync,
  reports,
  enqueueToast,
}) => {
  const { saveCredentials, clearCredentials } = credentialsStore.getState();
  const getCredentials = () => credentialsStore.getState().credentials;
  let isDeletingAccount = false;

  const enterGuestMode = () =>
    Promise.all([clearCredentials(), userData.switchUser(null)]);

  // An invalid token that stays in the keychain is rejected again at the next start.
  const dropInvalidCredentials = () => enterGuestMode().catch(() => {});

  const eraseAccount = async userId => {
    await dropInvalidCredentials();
    await reports.removeOwnerFiles(userId);
    await userData.runWrite(database => deleteOwnerRows(database, userId));
  };

  const sendAuthRequest = async (path, body) =>
    (await httpClient.sendRequest({ method: 'POST', path, body, token: null }))
      .body;

  const readMergeOffer = async () => {
    const guest = await userData.runRead(database =>
      readOwnerRows(database, GUEST_OWNER_ID),
    );
    const countRecords = collection =>
      guest.rows.filter(row => row.key.collection === collection).length;
    const offer = {
      portfolioCount: countRecords('portfolios'),
      filterCount: countRecords('filters'),
      reportCount: guest.reports.length,
      hasPreparedBy:
        Boolean(guest.preparedBy) && !userData.store.getState().preparedBy,
    };
    return Object.values(offer).some(Boolean) ? offer : null;
  };

  return {
    restoreUser: () => userData.switchUser(buildUser(getCredentials())),

    /** Emails a code, and resolves to the normalized address. */
    requestCode: async input => {
      const { email } = signInFormSchema.validateSync({ email: input });
      await sendAuthRequest('/auth/request', { email });
      return email;
    },

    /**
     * Signs in. The guest's data stays with the guest unless `mergeGuestData` follows.
     *
     * @returns {Promise<{portfolioCount: number, filterCount: number, reportCount: number, hasPreparedBy: boolean}|null>}
     *   What the guest has to merge, or null if nothing.
     */
    verifyCode: async ({ email, code }) => {
      const credentials = await sendAuthRequest('/auth/verify', {
        email,
        code,
      });
      await saveCredentials(credentials);
      await userData.switchUser(buildUser(credentials));
      return readMergeOffer();
    },

    mergeGuestData: async () => {
      const ownerId = userData.getOwnerId();
      if (ownerId !== GUEST_OWNER_ID) {
        await userData.runWrite(database => mergeGuestRows(database, ownerId));
        sync.requestSync();
      }
    },

    /** Queued writes wait for this user's next sign-in unless `discardsChanges` is set. */
    signOut: async ({ discardsChanges = false } = {}) => {
      const token = getCredentials()?.token;
      if (!token) {
        return;
      }
      if (discardsChanges) {
        await sync.discardAllChanges();
      }
      const guestModeEntered = enterGuestMode();
      // Signing out works offline; the erased token then expires unrevoked.
      httpClient
        .sendRequest({ method: 'POST', path: '/auth/sign-out', token })
        .catch(() => {});
      await guestModeEntered;
    },

    /** Deletes the account on the server, then its rows and files on this device. */
    deleteAccount: async () => {
      const { userId } = getCredentials();
      isDeletingAccount = true;
      try {
        await httpClient.sendRequest({ method: 'DELETE', path: '/account' });
        await eraseAccount(userId);
      } catch (error) {
        // An earlier request succeeded, and handleRejectedToken has erased the data.
        if (error.body?.code === 'account_deleted') {
          return;
        }
        if (error.status === 401) {
          enqueueToast(
            "Your account wasn't deleted, because you were signed out. Sign in and try again.",
            'error',
          );
        }
        throw error;
      } finally {
        isDeletingAccount = false;
      }
    },

    /**
     * Enters guest mode if `token` is the current one, and erases the rows and
     * files of a deleted account. Never rejects.
     */
    handleRejectedToken: async ({ token, isAccountDeleted }) => {
      const credentials = getCredentials();
      if (token !== credentials?.token) {
        return;
      }
      if (!isDeletingAccount) {
        enqueueToast(
          isAccountDeleted ? ACCOUNT_DELETED_MESSAGE : SIGNED_OUT_MESSAGE,
          'notice',
        );
      }
      // Rows that cannot be erased stay hidden: no later account has their owner id.
      await (isAccountDeleted
        ? eraseAccount(credentials.userId).catch(() => {})
        : dropInvalidCredentials());
    },
  };
};
