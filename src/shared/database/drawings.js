import { findOwnerRecord, getDrawingId, prepareOwnerRecord, saveUnlessEmpty } from './owners';
import { deleteRecord, findRecords, saveRecord } from './records';
import {
  assertWithinLimit,
  MAX_DRAWING_HEIGHT,
  MAX_DRAWING_POINT_COUNT,
  MAX_DRAWING_STROKE_COUNT,
} from '../lib/limits';

export function assertStrokesWithinLimits(strokes) {
  const pointCount = strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
  assertWithinLimit('drawing_too_large', pointCount, MAX_DRAWING_POINT_COUNT);
  assertWithinLimit('drawing_too_large', strokes.length, MAX_DRAWING_STROKE_COUNT);
}

export async function getDrawingByOwnerId(database, ownerId) {
  const [drawing = null] = await findRecords(database, 'drawing', 'ownerId = ?', [ownerId]);
  return drawing;
}

export async function getDrawing(database, owner) {
  const ownerRecord = await findOwnerRecord(database, owner);
  return ownerRecord && getDrawingByOwnerId(database, ownerRecord.id);
}

/** Saves the owner's drawing. One with no strokes is deleted. */
export function saveDrawing(database, owner, { strokes, width, height }) {
  return database.runTransaction(async (transaction) => {
    assertStrokesWithinLimits(strokes);
    assertWithinLimit('drawing_too_large', height, MAX_DRAWING_HEIGHT);
    const ownerRecord = await prepareOwnerRecord(transaction, owner);
    const drawingId = await getDrawingId(transaction, ownerRecord.id);
    if (strokes.length > 0) {
      await saveRecord(transaction, 'drawing', {
        id: drawingId ?? transaction.createId(),
        ownerType: owner.type,
        ownerId: ownerRecord.id,
        strokes,
        width,
        height,
        updatedAt: ownerRecord.updatedAt,
      });
    } else if (drawingId) {
      await deleteRecord(transaction, 'drawing', drawingId);
    }
    await saveUnlessEmpty(transaction, owner.type, ownerRecord);
  });
}
