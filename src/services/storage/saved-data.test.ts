import { describe, expect, it } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage';
import { openSavedData } from './saved-data';

describe('saved data', () => {
  it('drops caches to make room for what exists nowhere else', async () => {
    const storage = memoryStorage();
    const { kept, cache } = openSavedData(storage);
    storage.capacity = 200;
    await cache.write('list', 'x'.repeat(150));
    await kept.write('unsent', 'y'.repeat(150));
    expect(await kept.read('unsent')).toHaveLength(150);
    expect(await cache.read('list')).toBeNull();

    await cache.write('list', 'x'.repeat(150));
    await expect(kept.write('more', 'z'.repeat(150))).rejects.toThrow('full');
    expect(await kept.names('')).toEqual(['unsent']);
  });

  it('finishes the writes under way when it closes, and takes no more', async () => {
    const storage = memoryStorage();
    const saved = openSavedData(storage);
    void saved.kept.write('early', 1);
    await saved.close();
    await saved.kept.write('late', 2);
    await saved.cache.write('late', 2);
    expect(Object.fromEntries(storage.data)).toEqual({ 'offhook/kept/early': '{"v":1,"data":1}' });
  });

  it('refuses to misread what a later release kept', async () => {
    const later = '{"v":2,"data":1}';
    const saved = openSavedData(
      memoryStorage({ 'offhook/kept/a': later, 'offhook/cache/a': later }),
    );
    await expect(saved.kept.read('a')).rejects.toThrow('newer');
    expect(await saved.cache.read('a')).toBeNull();
  });
});
