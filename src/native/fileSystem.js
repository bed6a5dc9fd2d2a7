import { createDeviceError } from './deviceError';

const MIN_FREE_BYTES = 20 * 1024 * 1024;

export const removeIfPresent = async (fs, path) => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

/** On Android, `fs.mkdir` rejects an existing directory. */
export const ensureDirectory = async (fs, path) => {
  if (!(await fs.exists(path))) {
    await fs.mkdir(path);
  }
};

const isDiskFull = async fs => {
  // iOS reports the number `free`, and Android the string `internal_free`.
  const usage = await fs.df().catch(() => ({}));
  return Number(usage.free ?? usage.internal_free) < MIN_FREE_BYTES;
};

/**
 * Converts a failed write to a device error. Free space decides the code,
 * because the libraries report a full disk as localized text or not at all.
 */
export const convertWriteError = async (fs, error) =>
  createDeviceError(
    (await isDiskFull(fs)) ? 'diskFull' : 'failed',
    error.message,
    error,
  );
