import { FakeKeyValueStore } from '@dev/services/fake-key-value-store';

import { prepareStorageFormat, readCatalogueItems, saveCatalogueChanges } from '.';

const FIRST_LESSON = { kind: 'lesson', data: { id: 'first' } };
const SECOND_LESSON = { kind: 'lesson', data: { id: 'second' } };
const SNAPSHOT = {
  upserts: [FIRST_LESSON, SECOND_LESSON],
  deletions: [],
  isSnapshot: true,
  cursor: '1',
};

let store;

beforeEach(() => {
  store = new FakeKeyValueStore();
});

describe('saveCatalogueChanges', () => {
  it('removes a deleted item', async () => {
    await saveCatalogueChanges(store, SNAPSHOT);
    await saveCatalogueChanges(store, {
      upserts: [],
      deletions: [{ kind: 'lesson', id: 'first' }],
      isSnapshot: false,
      cursor: '2',
    });

    expect(await readCatalogueItems(store)).toEqual([SECOND_LESSON]);
  });

  it('replaces the stored items with a snapshot', async () => {
    await saveCatalogueChanges(store, SNAPSHOT);
    await saveCatalogueChanges(store, { ...SNAPSHOT, upserts: [FIRST_LESSON] });

    expect(await readCatalogueItems(store)).toEqual([FIRST_LESSON]);
  });

  it('leaves no catalogue when the first download is interrupted before its cursor', async () => {
    jest.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('Killed'));
    await expect(saveCatalogueChanges(store, SNAPSHOT)).rejects.toThrow('Killed');

    expect(await readCatalogueItems(store)).toBeNull();
  });
});

describe('prepareStorageFormat', () => {
  it('stamps empty storage with version 1', async () => {
    await prepareStorageFormat(store);
    expect(await store.getItem('format-version')).toBe('1');
  });

  it('refuses the data of a later version', async () => {
    await store.setItem('format-version', '2');
    await expect(prepareStorageFormat(store)).rejects.toThrow('version is 2, expected 1');
  });
});
