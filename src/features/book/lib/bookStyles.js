import { themes } from '../../../shared/styles/tokens';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 48 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const BOOK_COLORS = themes.light;

const { text, textMuted, accent, accentMuted, holiday, saturday } = BOOK_COLORS;
const RULE = '1px solid #D9D5CE';

// WebKit prints a CSS pixel at 0.8 points and Chromium at 0.75, so widths are relative and a
// full-page section is at most 900 pixels tall. Blocks that may span pages avoid flex layout,
// which WebKit does not paginate.
export const BOOK_STYLES = `
@page {
  size: ${PAGE.width}pt ${PAGE.height}pt;
  margin: ${PAGE.margin}pt;
  @bottom-center { content: counter(page); font: 11px serif; color: ${textMuted}; }
}
@page :first { @bottom-center { content: none; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 16px/1.5 'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif;
  color: ${text};
  overflow-wrap: anywhere;
  line-break: strict;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body:lang(en) { font-family: Georgia, 'Noto Serif', 'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif; }
h1, h2, h3, th { font-weight: normal; }
.holiday { color: ${holiday}; }
.saturday { color: ${saturday}; }
.muted { color: ${textMuted}; }
.accent { color: ${accent}; }
.unbroken, .photos, .tile { break-inside: avoid; }

.cover {
  height: 850px; margin-top: 50px; padding: 40px; overflow: hidden; text-align: center;
  display: flex; flex-direction: column; align-items: center; justify-content: center;
  border: 4px double ${accent};
}
.cover h1 { font-size: 38px; font-weight: bold; letter-spacing: 0.06em; line-height: 1.4; }
.cover .period { margin-top: 14px; font-size: 22px; letter-spacing: 0.06em; }
.cover .volume { margin-top: 6px; font-size: 18px; }
.cover img { max-width: 100%; max-height: 420px; margin: 44px 0; }
.cover svg { width: 260px; height: 260px; margin: 70px 0; }
.cover .counts { font-size: 15px; letter-spacing: 0.08em; }

.month, .days { break-before: page; }
.month h2 { margin-bottom: 16px; font-size: 52px; font-weight: bold; line-height: 1.2; }
.month table { width: 100%; table-layout: fixed; border-spacing: 0; }
.month th { padding: 6px 5px; font-size: 14px; text-align: left; border-bottom: 2px solid ${text}; }
.month td { vertical-align: top; border-bottom: ${RULE}; }
.cell { display: flex; flex-direction: column; padding: 3px 4px 7px; overflow: hidden; }
.cell p { font-size: 10px; line-height: 1.25; }
.cell .date { display: flex; align-items: baseline; white-space: nowrap; }
.cell .number { margin-right: 5px; font-size: 19px; font-weight: bold; line-height: 1.4; }
.cell .date:lang(en) { font-size: 9px; }
.cell .preview { flex: 1; min-height: 0; margin-top: 2px; position: relative; overflow: hidden; border-radius: 5px; background: ${accentMuted}; }
.cell .preview img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
.cell .excerpt { margin: 5px; line-height: 1.45; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; }

article { display: flow-root; margin-bottom: 30px; }
article header { margin-bottom: 10px; padding-bottom: 4px; border-bottom: ${RULE}; overflow: hidden; font-size: 14px; line-height: 32px; }
article h3 { display: inline; margin-right: 6px; font-size: 21px; font-weight: bold; }
article header span { display: inline-block; margin-left: 10px; }
article .ages { float: right; padding-top: 3px; }
.line { min-height: 1em; line-height: 1.9; white-space: pre-wrap; }
.photos { padding-top: 10px; font-size: 0; white-space: nowrap; }
.photos img { vertical-align: top; border-radius: 5px; }
.floating { float: right; margin: 6px 0 8px 3%; border-radius: 5px; }
.drawing { width: 50%; padding-top: 10px; }
.tile { overflow: hidden; border: ${RULE}; border-width: 0 1px; }
.tile:first-child { border-top-width: 1px; border-top-left-radius: 5px; border-top-right-radius: 5px; }
.tile:last-child { border-bottom-width: 1px; border-bottom-left-radius: 5px; border-bottom-right-radius: 5px; }
.tile svg { display: block; width: 100%; height: auto; }
`;
