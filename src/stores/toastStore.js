import { createStore } from 'zustand/vanilla';

export const createToastStore = () => {
  let lastId = 0;
  return createStore(setState => ({
    toasts: [],

    /**
     * @param {string} message Replaces a queued toast with the same text.
     * @param {'success'|'notice'|'error'} [tone]
     */
    enqueueToast: (message, tone = 'success') => {
      lastId += 1;
      setState(({ toasts }) => ({
        toasts: [
          ...toasts.filter(toast => toast.message !== message),
          { id: lastId, message, tone },
        ],
      }));
    },

    dismissToast: id =>
      setState(({ toasts }) => ({
        toasts: toasts.filter(toast => toast.id !== id),
      })),
  }));
};
