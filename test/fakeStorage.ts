/** An in-memory AsyncStorage whose methods are Jest mocks, so a test can make them fail. */
export function createFakeStorage() {
  const values = new Map();
  const storage = {
    values,
    /** Restores the working methods and keeps the values. */
    restoreMethods() {
      Object.assign(storage, {
        getItem: jest.fn(async (key) => values.get(key) ?? null),
        setItem: jest.fn(async (key, value) => void values.set(key, value)),
        removeItem: jest.fn(async (key) => void values.delete(key)),
        multiRemove: jest.fn(async (keys) => keys.forEach((key) => values.delete(key))),
        getAllKeys: jest.fn(async () => [...values.keys()]),
      });
    },
    reset() {
      values.clear();
      storage.restoreMethods();
    },
  };
  return storage;
}
