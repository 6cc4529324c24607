const NO_BREAK_SPACE = '\u00a0';

/** Escapes `text` so that a Markdown viewer shows it as typed, with its line breaks. */
export function escapeMarkdown(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\\`*_[\]<~|]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^[#>+=-]/gm, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/gm, '$1\\$2')
    .replace(/^[ \t]+/gm, (indentation) => NO_BREAK_SPACE.repeat(indentation.length))
    .replace(/(.)\n(?=.)/g, '$1  \n');
}
