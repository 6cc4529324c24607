/* An iOS WebView finds the app's fonts by name. An Android one reads them from the app's assets. */
@font-face {
  font-family: AndroidAsset;
  src: url('file:///android_asset/fonts/PretendardJP-Regular.otf');
  font-display: swap;
}

@font-face {
  font-family: AndroidAsset;
  src: url('file:///android_asset/fonts/PretendardJP-SemiBold.otf');
  font-weight: 600;
  font-display: swap;
}

html {
  overflow: hidden;
  background: var(--surface);
  color: var(--text);
  font-family: PretendardJP-Regular, AndroidAsset, system-ui, sans-serif;
  font-size: calc(16px * var(--fontScale, 1));
  line-height: 1.75rem;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body,
p,
ul,
ol {
  margin: 0;
}

/* The bottom padding holds a new line until the app has resized the WebView. */
.tiptap {
  padding: 8px 20px 1.75rem;
  outline: none;
  caret-color: var(--accent);
  overflow-wrap: anywhere;
}

.tiptap > p.is-editor-empty:only-child::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  color: var(--textMuted);
  pointer-events: none;
}

h2,
h3,
strong {
  font-family: PretendardJP-SemiBold, AndroidAsset, system-ui, sans-serif;
  font-weight: 600;
}

h2 {
  margin: 12px 0 4px;
  font-size: 1.25rem;
}

h3 {
  margin: 8px 0 0;
  font-size: 1rem;
}

ul,
ol {
  padding-left: 1.875rem;
}

ol {
  list-style: decimal;
}

li::marker {
  color: var(--accent);
}

ul[data-type='taskList'] {
  padding: 0;
  list-style: none;
}

li[data-checked] {
  display: flex;
  align-items: flex-start;
}

li[data-checked] > div {
  flex: 1;
  min-width: 0;
  padding: 8px 0;
}

li[data-checked='true'] > div > p {
  color: var(--textMuted);
}

/* The checkbox has the same text as its aria-label. */
li[data-checked] > label > span {
  display: none;
}

input[type='checkbox'] {
  display: grid;
  place-items: center;
  width: calc(1.125rem + 26px);
  height: calc(1.75rem + 16px);
  margin: 0 0 0 -13px;
  border: 0;
  background: none;
  appearance: none;
}

input[type='checkbox']::before,
input[type='checkbox']:checked::after {
  content: '';
  grid-area: 1 / 1;
  box-sizing: border-box;
  border: 0.125rem solid var(--accent);
}

input[type='checkbox']::before {
  width: 1.125rem;
  height: 1.125rem;
  border-radius: 0.25rem;
}

input[type='checkbox']:checked::after {
  width: 0.55rem;
  height: 0.32rem;
  border-top: 0;
  border-right: 0;
  transform: translateY(-0.06rem) rotate(-45deg);
}

input[type='checkbox']:active,
.photo:active {
  opacity: 0.7;
}

.photo {
  overflow: hidden;
  aspect-ratio: 4 / 3;
  margin: 10px 0;
  border-radius: 12px;
  background: var(--surfaceMuted);
}

.photo img {
  display: block;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.photo.ProseMirror-selectednode {
  outline: 3px solid var(--accent);
}

.tiptap .ProseMirror-gapcursor::after {
  border-color: var(--accent);
}
