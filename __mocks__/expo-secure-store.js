export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** For tests: `{ value, options }` by name. Like the iOS keychain, it outlives `wipeDevice`. */
export const keychain = new Map();

function checkName(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
  return name;
}

export const getItemAsync = jest.fn(async (name) => keychain.get(checkName(name))?.value ?? null);

export const setItemAsync = jest.fn(async (name, value, options) => {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(checkName(name), { value, options });
});

export const deleteItemAsync = jest.fn(async (name) => void keychain.delete(checkName(name)));
