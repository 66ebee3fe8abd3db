/**
 * Returns a view of a ChangeFeed that merges a burst of changes into one call, `delayMs` after
 * the first. A steady stream of changes therefore cannot postpone the call.
 */
export const debounceChanges = (changes, delayMs) => ({
  subscribe(topics, listener) {
    let timer = null;
    const unsubscribe = changes.subscribe(topics, () => {
      timer ??= setTimeout(() => {
        timer = null;
        listener();
      }, delayMs);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
});
