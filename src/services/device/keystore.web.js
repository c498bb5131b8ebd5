// A browser has no safe place for a key, so it lasts only as long as the page.
const keys = new Map();

export const readKey = async (provider) => keys.get(provider) ?? null;
export const writeKey = async (provider, key) => void keys.set(provider, key);
export const deleteKey = async (provider) => void keys.delete(provider);
