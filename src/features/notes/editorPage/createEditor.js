import { Editor } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import { Selection } from '@tiptap/pm/state';
import { StarterKit } from '@tiptap/starter-kit';

import { PhotoNode } from './photoNode';

// The schema matches shared/lib/noteHtml.js, which filters the body again before it is stored.
function buildExtensions(labels) {
  return [
    StarterKit.configure({
      heading: { levels: [2, 3] },
      blockquote: false,
      code: false,
      codeBlock: false,
      dropcursor: false,
      horizontalRule: false,
      link: false,
      strike: false,
    }),
    TaskList,
    TaskItem.configure({
      nested: true,
      a11y: { checkboxLabel: (node) => node.firstChild.textContent || labels.checkbox },
    }),
    Placeholder.configure({ placeholder: labels.placeholder }),
    PhotoNode.configure({ label: labels.photo }),
  ];
}

function clampHeadingLevels(html) {
  return html.replace(/<(\/?)h1\b/gi, '<$1h2').replace(/<(\/?)h[4-6]\b/gi, '<$1h3');
}

// TaskItem's own listener focuses the editor, which would open the keyboard at every tick.
function toggleTaskWithoutFocus(view, event) {
  event.stopPropagation();
  const position = view.posAtDOM(event.target.closest('li').lastElementChild, 0) - 1;
  view.dispatch(view.state.tr.setNodeAttribute(position, 'checked', event.target.checked));
}

export function createEditor(element, html, labels) {
  const editor = new Editor({
    element,
    content: html,
    extensions: buildExtensions(labels),
    parseOptions: { preserveWhitespace: true },
    // The other rules read Markdown, and would remove a user's asterisks and underscores.
    enableInputRules: ['bulletList', 'orderedList', 'taskItem'],
    enablePasteRules: false,
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': labels.body, 'aria-multiline': 'true' },
      transformPastedHTML: clampHeadingLevels,
    },
  });
  const { view } = editor;
  element.addEventListener('change', (event) => toggleTaskWithoutFocus(view, event), {
    capture: true,
  });

  // The first transaction adds the trailing paragraph, in which the cursor then starts.
  view.dispatch(view.state.tr.setMeta('addToHistory', false));
  view.dispatch(view.state.tr.setSelection(Selection.atEnd(view.state.doc)));
  return editor;
}

/** Returns the body's HTML without the empty paragraphs at its end. */
export function serializeBody(editor) {
  const emptyParagraph = '<p></p>';
  let html = editor.getHTML();
  while (html.endsWith(emptyParagraph)) html = html.slice(0, -emptyParagraph.length);
  return html;
}
