const zustand = jest.requireActual('zustand');

const stores = new Set();

export function create(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

export const resetStores = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
