const zustand = jest.requireActual('zustand');

const stores = new Set();

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

/** The real `create`, which also records each store so that tests can reset it. */
export function create(initializer) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export const { createStore, useStore } = zustand;

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

/** Reads storage again for each store that does so by itself when its module loads. */
export async function rehydrateStores() {
  const selfHydratingStores = [...stores].filter(
    ({ persist }) => persist && !persist.getOptions().skipHydration,
  );
  await Promise.all(selfHydratingStores.map(({ persist }) => persist.rehydrate()));
}
