import {
  createStore,
  del,
  get,
  promisifyRequest,
  set,
  values,
} from 'idb-keyval';

/** Storage for the stand-ins that survives a page reload. */
export const createIndexedDbStorage = () => {
  const itemStore = createStore('storeyline-items', 'items');
  const journalStores = new Map();
  const entryCounts = new Map();

  const getJournalStore = name => {
    if (!journalStores.has(name)) {
      journalStores.set(
        name,
        createStore(`storeyline-journal-${name}`, 'entries'),
      );
    }
    return journalStores.get(name);
  };

  return {
    items: {
      readItem: async key => (await get(key, itemStore)) ?? null,
      writeItem: (key, value) => set(key, value, itemStore),
      removeItem: key => del(key, itemStore),
    },
    journals: {
      readEntries: name => values(getJournalStore(name)),
      appendEntry: (name, entry) => {
        const index = entryCounts.get(name);
        entryCounts.set(name, index + 1);
        return set(index, entry, getJournalStore(name));
      },
      replaceEntries: (name, entries) => {
        entryCounts.set(name, entries.length);
        return getJournalStore(name)('readwrite', store => {
          store.clear();
          entries.forEach((entry, index) => store.put(entry, index));
          return promisifyRequest(store.transaction);
        });
      },
    },
  };
};
