/** Storage for the stand-ins that lasts as long as the returned object. */
export const createMemoryStorage = () => {
  const items = new Map();
  const journals = new Map();

  return {
    items: {
      readItem: async key => items.get(key) ?? null,
      writeItem: async (key, value) => {
        items.set(key, value);
      },
      removeItem: async key => {
        items.delete(key);
      },
    },
    journals: {
      readEntries: async name => journals.get(name) ?? [],
      appendEntry: async (name, entry) => {
        journals.get(name).push(entry);
      },
      replaceEntries: async (name, entries) => {
        journals.set(name, entries);
      },
    },
  };
};
