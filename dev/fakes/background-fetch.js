export const createFakeBackgroundFetch = () => {
  const listeners = new Set();
  return {
    async emit() {
      await Promise.allSettled(
        [...listeners].map(async listener => listener()),
      );
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
