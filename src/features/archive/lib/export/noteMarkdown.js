import { parseDocument } from 'htmlparser2';

import { escapeMarkdown } from './markdownText';

const BLOCK_PREFIXES = { p: '', h2: '## ', h3: '### ' };
const EMPHASIS_DELIMITERS = { strong: '**', em: '*' };
const EDGE_LETTERS_PATTERN = /^[\w\u3041-\u30fa\u30fc\u4e00-\u9fff]{2}$/;

/** Markdown ignores a delimiter beside a space or punctuation, as in **「太字」**です. */
function formatEmphasis(node, content) {
  const delimiter = EMPHASIS_DELIMITERS[node.name];
  const canDelimit =
    delimiter &&
    EDGE_LETTERS_PATTERN.test(content.slice(0, 1) + content.slice(-1)) &&
    !EMPHASIS_DELIMITERS[node.prev?.name];
  return canDelimit ? delimiter + content + delimiter : `<${node.name}>${content}</${node.name}>`;
}

function formatList(list, formatPhoto) {
  const firstNumber = Number(list.attribs.start ?? 1);
  return list.children
    .map((item, index) => {
      const marker = list.name === 'ol' ? `${firstNumber + index}. ` : '- ';
      const checkbox = { true: '[x] ', false: '[ ] ' }[item.attribs?.['data-checked']] ?? '';
      const content = joinBlocks(formatNode(item, formatPhoto));
      return marker + checkbox + content.replace(/\n(?=.)/g, `\n${' '.repeat(marker.length)}`);
    })
    .join('\n');
}

function formatNode(node, formatPhoto) {
  if (node.type === 'text') return escapeMarkdown(node.data).replace(/^\u00a0(?!\u00a0)/, ' ');
  if (node.name === 'br') return '  \n';
  if (node.name === 'img') return `\n\n${formatPhoto(node.attribs['data-photo-id'])}\n\n`;
  if (node.name === 'ul' || node.name === 'ol') return `\n\n${formatList(node, formatPhoto)}\n\n`;
  const content = node.children.map((child) => formatNode(child, formatPhoto)).join('');
  if (node.name in BLOCK_PREFIXES) return `\n\n${BLOCK_PREFIXES[node.name]}${content}\n\n`;
  return ['strong', 'em', 'u'].includes(node.name) ? formatEmphasis(node, content) : content;
}

function joinBlocks(markdown) {
  return markdown.replace(/\n{3,}/g, '\n\n').replace(/^\n+|\n+$/g, '');
}

/** Converts a note's body to Markdown. `formatPhoto(photoId)` returns the Markdown of a photo. */
export function convertNoteToMarkdown(bodyHtml, formatPhoto) {
  return joinBlocks(formatNode(parseDocument(bodyHtml), formatPhoto));
}
