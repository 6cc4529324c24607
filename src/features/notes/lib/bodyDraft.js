import { getNote, saveNote } from '../../../shared/database/notes';
import { formatPhotoTag, parseNoteHtml } from '../../../shared/lib/noteHtml';
import { createSerialQueue } from '../../../shared/lib/serialQueue';

function applyPhotoChange(html, { addedIds, removedIds }) {
  const keptHtml = removedIds.reduce(
    (result, id) => result.replaceAll(formatPhotoTag(id), ''),
    html,
  );
  const missingTags = addedIds.map(formatPhotoTag).filter((tag) => !keptHtml.includes(tag));
  return keptHtml + missingTags.join('');
}

/**
 * Holds the body of an open note. Photo import, Photo detail and the trash add and remove photo
 * tags in the stored body meanwhile, and a save of the page's HTML alone would revert them. Each
 * such change gets a `revision`, goes to `onPhotoChange`, and is merged into every save until the
 * page reports a body at that revision.
 */
export function createBodyDraft({ database, noteId, initialHtml, onPhotoChange }) {
  const enqueueTask = createSerialQueue();
  let pageHtml = initialHtml;
  let storedPhotoIds = parseNoteHtml(initialHtml).photoIds;
  let revision = 0;
  let pendingChanges = [];

  function getBody() {
    return {
      html: pendingChanges.reduce(applyPhotoChange, parseNoteHtml(pageHtml).html),
      revision,
    };
  }

  function setPageBody(body) {
    pageHtml = body.html;
    pendingChanges = pendingChanges.filter((change) => change.revision > body.revision);
  }

  async function detectPhotoChange(reader) {
    const note = await getNote(reader, noteId);
    const { photoIds } = parseNoteHtml(note?.bodyHtml ?? '');
    const addedIds = photoIds.filter((id) => !storedPhotoIds.includes(id));
    const removedIds = storedPhotoIds.filter((id) => !photoIds.includes(id));
    if (addedIds.length + removedIds.length === 0) return;
    storedPhotoIds = photoIds;
    revision += 1;
    const change = { revision, addedIds, removedIds };
    pendingChanges.push(change);
    onPhotoChange(change);
  }

  /** `folderId` is the folder of a note that has no record yet. */
  function saveBody(folderId) {
    return enqueueTask(async () => {
      const submittedHtml = await database.runTransaction(async (transaction) => {
        await detectPhotoChange(transaction);
        const { html } = getBody();
        await saveNote(transaction, { id: noteId, folderId, bodyHtml: html });
        return html;
      });
      // saveNote drops the tag of a purged photo, which the next detection reports as a removal.
      storedPhotoIds = parseNoteHtml(submittedHtml).photoIds;
      await detectPhotoChange(database);
    });
  }

  return {
    getBody,
    getPhotoIds: () => storedPhotoIds,
    setPageBody,
    saveBody,
    syncPhotos: () => enqueueTask(() => detectPhotoChange(database)),
  };
}
