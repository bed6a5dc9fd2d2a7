/** Returns the object that `text` encodes, or null for any other text. */
export const parseJsonObject = text => {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
};
