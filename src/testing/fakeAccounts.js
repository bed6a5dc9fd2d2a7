import { v4 as createUuid } from 'uuid';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
const RECORD_PATH_PATTERN = /^\/(portfolios|filters)(?:\/(.+))?$/;

export const buildErrorResponse = (status, code) => ({
  status,
  body: { code, detail: code },
});

export const isLaterWrite = (write, other) =>
  write.updatedAt === other.updatedAt
    ? write.mutationId > other.mutationId
    : write.updatedAt > other.updatedAt;

/** The account and record endpoints of the API, in memory. */
export const createFakeAccounts = ({ getTime, onUserDataChanged }) => {
  const codesByEmail = new Map();
  const usersByEmail = new Map();
  const usersByToken = new Map();
  let codeCount = 0;

  const requestCode = ({ email }) => {
    codeCount += 1;
    codesByEmail.set(email, String(100_000 + codeCount));
    return { body: { expiresInSeconds: 600 } };
  };

  const verifyCode = ({ email, code }) => {
    if (codesByEmail.get(email) !== code) {
      return buildErrorResponse(401, 'invalid_code');
    }
    codesByEmail.delete(email);
    const user = usersByEmail.get(email) ?? {
      id: createUuid(),
      email,
      portfolios: new Map(),
      filters: new Map(),
    };
    const token = createUuid();
    usersByEmail.set(email, user);
    usersByToken.set(token, user);
    return { body: { token, userId: user.id, email } };
  };

  const revokeTokens = email =>
    usersByToken.forEach((user, token) => {
      if (user.email === email) {
        usersByToken.delete(token);
      }
    });

  const listRecords = (email, collection) =>
    [...usersByEmail.get(email)[collection].values()].filter(
      record => !record.isDeleted,
    );

  const writeRecord = (user, collection, write) => {
    if (new Date(write.updatedAt) - getTime() > MAX_CLOCK_SKEW_MS) {
      return buildErrorResponse(422, 'clock_skew');
    }
    const stored = user[collection].get(write.id);
    if (!stored || isLaterWrite(write, stored)) {
      user[collection].set(write.id, write);
      onUserDataChanged(user);
    }
    return { body: user[collection].get(write.id) };
  };

  const handleRecordRequest = (user, { method, path, params, body }) => {
    const [, collection, id] = path.match(RECORD_PATH_PATTERN);
    if (method === 'GET') {
      return { body: { items: listRecords(user.email, collection) } };
    }
    return writeRecord(
      user,
      collection,
      method === 'PUT'
        ? { ...body, id, ownerId: user.id, isDeleted: false }
        : { ...params, id, isDeleted: true },
    );
  };

  /** Returns undefined for a request that belongs to another part of the API. */
  const handleRequest = request => {
    const { path, token, body } = request;
    const user = usersByToken.get(token);
    const isRecordPath = RECORD_PATH_PATTERN.test(path);
    if (user?.isDeleted) {
      return buildErrorResponse(401, 'account_deleted');
    }
    if (!user && (token || isRecordPath)) {
      return buildErrorResponse(401, 'unauthorized');
    }
    switch (path) {
      case '/auth/request':
        return requestCode(body);
      case '/auth/verify':
        return verifyCode(body);
      case '/auth/sign-out':
        usersByToken.delete(token);
        return { status: 204 };
      case '/account':
        user.isDeleted = true;
        usersByEmail.delete(user.email);
        return { status: 204 };
      default:
        return isRecordPath ? handleRecordRequest(user, request) : undefined;
    }
  };

  return {
    handleRequest,
    listRecords,
    revokeTokens,
    getCode: email => codesByEmail.get(email),
    findTokenUser: token => usersByToken.get(token),
  };
};
