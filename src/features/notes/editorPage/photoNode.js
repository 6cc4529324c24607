import { Node } from '@tiptap/core';
import { NodeSelection, TextSelection } from '@tiptap/pm/state';

import { sendMessage } from './sendMessage';

/** Shows `uri` in every view of the photo. The document itself holds only the id. */
export function setPhotoSource({ photoId, uri, width, height }) {
  for (const image of document.querySelectorAll('.photo img')) {
    if (image.dataset.photoId !== photoId) continue;
    image.parentElement.style.aspectRatio = `${width} / ${height}`;
    image.src = uri;
  }
}

function createPhotoView(photoId, label) {
  const image = document.createElement('img');
  image.alt = '';
  image.dataset.photoId = photoId;

  const dom = document.createElement('div');
  dom.className = 'photo';
  dom.setAttribute('role', 'button');
  dom.setAttribute('aria-label', label);
  dom.append(image);
  // The default action would focus the editor and open the keyboard.
  dom.addEventListener('mousedown', (event) => event.preventDefault());
  dom.addEventListener('click', () => sendMessage('photoPressed', { photoId }));

  sendMessage('photoRequested', { photoId });
  return { dom, stopEvent: (event) => event.type === 'mousedown' };
}

/** Puts the cursor in the text block that starts at `position`, adding one if there is none. */
export function moveCursorAfterPhoto(transaction, position) {
  const { doc } = transaction;
  if (!doc.nodeAt(position)?.isTextblock) {
    transaction.insert(position, doc.type.schema.nodes.paragraph.create());
  }
  return transaction.setSelection(TextSelection.create(transaction.doc, position + 1));
}

export const PhotoNode = Node.create({
  name: 'photo',
  group: 'block',
  atom: true,

  addAttributes: () => ({
    photoId: {
      parseHTML: (element) => element.dataset.photoId,
      renderHTML: ({ photoId }) => ({ 'data-photo-id': photoId }),
    },
  }),
  parseHTML: () => [{ tag: 'img[data-photo-id]' }],
  renderHTML: ({ HTMLAttributes }) => ['img', HTMLAttributes],

  addNodeView() {
    return ({ node }) => createPhotoView(node.attrs.photoId, this.options.label);
  },

  // A paste that ends in a photo leaves it selected, and the next keystroke would replace it.
  onUpdate({ editor: { view }, transaction }) {
    const { selection, tr } = view.state;
    if (transaction.getMeta('paste') && selection instanceof NodeSelection) {
      view.dispatch(moveCursorAfterPhoto(tr, selection.to));
    }
  },
});
