const ATTACHMENT_PATTERN = /!\[[^\]\n]*\]\(dayone-moment:\/(\w*)\/([^)\s]+)\)/g;
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const CODE_PATTERN = /^```[^`\n]*\n([^]*?)\n?^```[ \t]*$|`([^`\n]+)`/gm;
const LINK_PATTERN = /!?\[([^[\]\n]*)\]\(([a-z][\w+]*:(?:[^()\s]|\([^()\s]*\))+)\)/gi;

// Text can also be unescaped, so these leave ***** and 2*3*4 and the face (*^_^*) as they are.
const BOLD_OR_HIGHLIGHT_PATTERN = /(\*\*|==)(\*?[^\s*=](?:.*?[^\s=])??)\1(?![*=])/g;
const ITALIC_PATTERN = /(?![(（]\*\W)(^|[^\w*])\*([^\s*)）](?:[^*\n]*[^\s*])?)\*(?![\w*])/g;

// Punctuation that must stay literal is held as Unicode noncharacters while markup is removed.
const PUNCTUATION = '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~';
const PUNCTUATION_PATTERN = /[!-/:-@[-`{-~]/g;
const FIRST_NONCHARACTER = 0xfdd0;
const NONCHARACTER_PATTERN = /[\ufdd0-\ufdef]/g;

function maskPunctuation(text) {
  return text.replace(PUNCTUATION_PATTERN, (character) =>
    String.fromCharCode(FIRST_NONCHARACTER + PUNCTUATION.indexOf(character)),
  );
}

function unmaskPunctuation(text) {
  return text.replace(
    NONCHARACTER_PATTERN,
    (character) => PUNCTUATION[character.charCodeAt(0) - FIRST_NONCHARACTER],
  );
}

function formatLink(_, label, url) {
  const address = maskPunctuation(url);
  return label === '' || maskPunctuation(label) === address ? address : `${label} (${address})`;
}

/** Returns `{kind, identifier}` for each attachment that `markdown` shows. A photo's kind is ''. */
export function listAttachmentReferences(markdown) {
  return Array.from(markdown.matchAll(ATTACHMENT_PATTERN), ([, kind, identifier]) => ({
    kind,
    identifier,
  }));
}

/**
 * Converts Day One's Markdown to the plain text of an entry. List markers, quote markers, rules and
 * strikethrough stay, since they carry meaning and read well as text.
 */
export function convertToPlainText(markdown) {
  const text = markdown
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\u200b\ufffc]/g, '')
    .replace(ATTACHMENT_PATTERN, '')
    .replace(ESCAPE_PATTERN, (_, character) => maskPunctuation(character))
    .replace(CODE_PATTERN, (_, block, span) => maskPunctuation(block ?? span))
    .replace(LINK_PATTERN, formatLink)
    .replace(/https?:\/\/[!-)+-~]+/g, maskPunctuation)
    .replace(/^#{1,6}(?:[ \t]+|$)/gm, '')
    .replace(
      /^([ \t]*)[-*] \[([ x])\]/gim,
      (_, indent, mark) => indent + (mark === ' ' ? '☐' : '☑'),
    )
    .replace(BOLD_OR_HIGHLIGHT_PATTERN, '$2')
    .replace(ITALIC_PATTERN, '$1$2')
    .replace(/[ \t]+$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+|\n+$/g, '');
  return unmaskPunctuation(text);
}
