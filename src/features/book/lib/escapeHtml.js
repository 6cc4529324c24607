import { encode } from 'html-entities';

/**
 * Also encodes non-ASCII characters. One of them would make the engine store the whole document,
 * its embedded photos included, at two bytes per character.
 */
export function escapeHtml(text) {
  return encode(text, { mode: 'nonAscii', level: 'xml' });
}

/** Returns an element that holds `text` as text, or '' if there is none. */
export function buildTextElement(tag, className, text) {
  return text ? `<${tag} class="${className}">${escapeHtml(text)}</${tag}>` : '';
}
