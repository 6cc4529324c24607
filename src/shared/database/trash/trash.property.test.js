import fastCheck from 'fast-check';

import { emptyTrash } from './purge';
import { restoreRecord } from './restoreRecord';
import { listTrashItems } from './trashItems';
import {
  expectConsistentLibrary,
  OPERATIONS,
  readLibrary,
  selectLive,
} from '../../../../dev/testing/libraryModel';
import { createStorageServices } from '../../../../dev/testing/storageServices';

function checkSequences(seed, checkFinalState) {
  const operationName = fastCheck.constantFrom(
    ...Object.keys(OPERATIONS),
    'trashItem',
    'trashItem',
    'addPhoto',
  );
  const steps = fastCheck.array(fastCheck.tuple(operationName, fastCheck.nat(1000)), {
    maxLength: 70,
    size: 'max',
  });
  const property = fastCheck.asyncProperty(steps, async (sequence) => {
    const model = {
      ...(await createStorageServices()),
      markerCount: 0,
      expectedMarkers: new Set(),
    };
    for (const [name, selector] of sequence) {
      await OPERATIONS[name](model, selector);
      await expectConsistentLibrary(model);
    }
    await checkFinalState(model);
    await expectConsistentLibrary(model);
  });
  return fastCheck.assert(property, { seed, numRuns: 100 });
}

// The clock stands still, which makes sequences reproducible and every deletion time collide.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 10, 17) });
});

test('after any sequence, restoring the whole trash makes all unpurged content live', () =>
  checkSequences(20261117, async ({ database }) => {
    for (const { type, id } of await listTrashItems(database))
      await restoreRecord(database, type, id);

    const records = Object.values(await readLibrary(database)).flat();
    expect(selectLive(records)).toEqual(records);
  }));

test('after any sequence, emptying the trash leaves exactly the live records', () =>
  checkSequences(20261118, async ({ database, fileStorage, expectedMarkers }) => {
    const { entry, note, folder, photo } = await readLibrary(database);

    await emptyTrash(database, fileStorage);

    expectedMarkers.clear();
    expect(await readLibrary(database)).toMatchObject({
      entry: selectLive(entry),
      note: selectLive(note),
      folder: selectLive(folder),
      photo: selectLive(photo),
    });
  }));
