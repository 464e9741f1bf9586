/** AsyncStorage in memory. `capacity` is in characters. */
export function memoryStorage(entries: Record<string, string> = {}) {
  const data = new Map(Object.entries(entries));
  const storage = {
    data,
    capacity: Infinity,
    getItem: async (key) => data.get(key) ?? null,
    getAllKeys: async () => [...data.keys()],
    multiRemove: async (keys) => keys.forEach((key) => data.delete(key)),
    async setItem(key, value) {
      const used = [...new Map(data).set(key, value).values()].join('').length;
      if (used > storage.capacity) throw new Error('database or disk is full');
      data.set(key, value);
    },
  };
  return storage;
}
