/** A request that the API refused, or that did not reach it. */
export class RequestError extends Error {
  /**
   * @param {{message: string, status?: number|null, body?: object|null}} options
   *   `status` is null when no response came from the API.
   */
  constructor({ message, status = null, body = null }) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.body = body;
  }

  get isConnectionFailure() {
    return this.status === null;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return (
      this.isConnectionFailure ||
      this.status === 408 ||
      this.status === 429 ||
      this.status >= 500
    );
  }
}
