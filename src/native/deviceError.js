/**
 * Creates the error that the pdf, files and share adapters reject with.
 *
 * @param {'diskFull'|'fileMissing'|'noViewer'|'timeout'|'failed'} code
 * @param {string} message
 * @param {unknown} [cause]
 */
export const createDeviceError = (code, message, cause) =>
  Object.assign(new Error(message), { code, cause });
