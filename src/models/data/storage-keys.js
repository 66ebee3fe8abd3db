export const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
