import { createDeviceError } from './deviceError.js';

const FILE_NAME_PATTERN = /^[\w-][\w.-]*\.pdf$/;
const RESERVED_CHARACTERS = /[^\p{L}\p{M}\p{N} ,.()&'+-]+/gu;
// File systems allow 255 bytes, and a code point takes up to 4 in UTF-8.
const MAX_TITLE_LENGTH = 60;

/** Rejects a `fileName` that could address a path outside the reports directory. */
export const assertFileName = fileName => {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw createDeviceError(
      'failed',
      `fileName "${fileName}" must match ${FILE_NAME_PATTERN}`,
    );
  }
};

/** Converts a user's `title` to the file name that a recipient sees. */
export const createSharedFileName = title => {
  const text = title
    .replace(/\.pdf$/i, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/ +/g, ' ');
  const baseName = Array.from(text)
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${baseName || 'Report'}.pdf`;
};
