import { encode } from 'html-entities';
import { Parser } from 'htmlparser2';

const SCHEMA_TAGS = new Map([
  ['p', 'p'],
  ['h1', 'h2'],
  ['h2', 'h2'],
  ['h3', 'h3'],
  ['h4', 'h3'],
  ['h5', 'h3'],
  ['h6', 'h3'],
  ['ul', 'ul'],
  ['ol', 'ol'],
  ['li', 'li'],
  ['strong', 'strong'],
  ['b', 'strong'],
  ['em', 'em'],
  ['i', 'em'],
  ['u', 'u'],
]);
const LINE_TAGS = new Set(['p', 'h2', 'h3', 'li']);
const NON_CONTENT_TAGS = new Set(['script', 'style', 'head', 'title', 'template', 'iframe', 'svg']);
const PHOTO_ID_PATTERN = /^[0-9a-f-]{36}$/;

function formatAttributes(tag, attributes) {
  if (tag === 'ul' && attributes['data-type'] === 'taskList') return ' data-type="taskList"';
  if (tag === 'li' && attributes['data-type'] === 'taskItem') {
    return ` data-type="taskItem" data-checked="${attributes['data-checked'] === 'true'}"`;
  }
  if (tag === 'ol' && /^\d{1,9}$/.test(attributes.start)) return ` start="${attributes.start}"`;
  return '';
}

export function formatPhotoTag(photoId) {
  return `<img data-photo-id="${photoId}">`;
}

/**
 * Reduces `sourceHtml` to the note editor's schema, which has no script, style or address.
 * Returns that HTML, its plain text, and the distinct ids of its photos in document order.
 */
export function parseNoteHtml(sourceHtml) {
  let html = '';
  let text = '';
  let nonContentDepth = 0;
  const photoIds = new Set();

  new Parser({
    onopentag(name, attributes) {
      if (NON_CONTENT_TAGS.has(name)) nonContentDepth += 1;
      if (nonContentDepth > 0) return;
      const tag = SCHEMA_TAGS.get(name);
      if (tag) {
        html += `<${tag}${formatAttributes(tag, attributes)}>`;
      } else if (name === 'br') {
        html += '<br>';
        text += '\n';
      } else if (name === 'img' && PHOTO_ID_PATTERN.test(attributes['data-photo-id'])) {
        html += formatPhotoTag(attributes['data-photo-id']);
        photoIds.add(attributes['data-photo-id']);
      }
    },
    ontext(chunk) {
      if (nonContentDepth > 0) return;
      html += encode(chunk);
      text += chunk;
    },
    onclosetag(name) {
      if (NON_CONTENT_TAGS.has(name)) nonContentDepth = Math.max(0, nonContentDepth - 1);
      const tag = SCHEMA_TAGS.get(name);
      if (!tag || nonContentDepth > 0) return;
      html += `</${tag}>`;
      if (LINE_TAGS.has(tag)) text += '\n';
    },
  }).end(sourceHtml);

  return { html, text: text.replace(/\n+/g, '\n').trim(), photoIds: [...photoIds] };
}
