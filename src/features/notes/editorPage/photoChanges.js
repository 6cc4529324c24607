import { findChildren } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';

import { moveCursorAfterPhoto } from './photoNode';

function findPhotoPositions(doc, photoId) {
  return findChildren(doc, (node) => node.attrs.photoId === photoId).map(({ pos }) => pos);
}

/**
 * Returns the function that applies `{addedIds, removedIds}`, a change that is already stored.
 * A photo that an earlier change removed returns to its position; any other goes to the cursor.
 */
export function createPhotoChangeHandler(editor) {
  // Positions are in descending order, so that an edit at one does not shift the next.
  const removedPositions = new Map();

  editor.on('transaction', ({ transaction }) => {
    if (!transaction.getMeta('isPhotoChange')) mapRemovedPositions(transaction.mapping);
  });

  function mapRemovedPositions(mapping) {
    for (const [photoId, positions] of removedPositions) {
      const mappedPositions = positions.map((position) => mapping.map(position));
      removedPositions.set(photoId, mappedPositions);
    }
  }

  function removePhoto({ tr }, photoId) {
    const stepCount = tr.steps.length;
    const positions = findPhotoPositions(tr.doc, photoId).reverse();
    for (const position of positions) tr.delete(position, position + 1);
    mapRemovedPositions(tr.mapping.slice(stepCount));
    if (positions.length > 0) removedPositions.set(photoId, positions);
  }

  function addPhoto({ tr, commands }, photoId) {
    const stepCount = tr.steps.length;
    const positions = removedPositions.get(photoId);
    removedPositions.delete(photoId);
    if (findPhotoPositions(tr.doc, photoId).length > 0) return;
    const node = editor.schema.nodes.photo.create({ photoId });
    if (positions) {
      for (const position of positions) tr.insert(position, node);
    } else {
      commands.insertContentAt(tr.selection.to, node.toJSON());
      moveCursorAfterPhoto(tr, findPhotoPositions(tr.doc, photoId)[0] + 1);
    }
    mapRemovedPositions(tr.mapping.slice(stepCount));
  }

  return ({ addedIds, removedIds }) =>
    editor.commands.command((context) => {
      closeHistory(context.tr).setMeta('isPhotoChange', true);
      for (const photoId of removedIds) removePhoto(context, photoId);
      for (const photoId of addedIds) addPhoto(context, photoId);
      return true;
    });
}
