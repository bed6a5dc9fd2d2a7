/** A local edit that cannot be applied. */
export class UserDataError extends Error {
  /**
   * @param {'recordLimit'|'recordMissing'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'UserDataError';
    this.code = code;
  }
}
