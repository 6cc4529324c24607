const { createHash } = require('node:crypto');
const path = require('node:path');

const esbuild = require('esbuild');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src/features/notes/editorPage');

async function bundleFile(fileName) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [path.join(SOURCE_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    external: ['file:*'],
  });
  return outputFiles[0].text;
}

function buildContentSecurityPolicy(script) {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src file:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

async function generateContent() {
  const [script, styles] = await Promise.all([bundleFile('main.js'), bundleFile('styles.css')]);
  const html = [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(script)}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `<style>${styles}</style></head>`,
    `<body><div id="editor"></div><script>${script}</script></body></html>`,
  ].join('');
  const notice = 'Generated from src/features/notes/editorPage by `npm run generate`. Do not edit.';
  return `${JSON.stringify({ notice, html }, null, 2)}\n`;
}

module.exports = { outputPath: 'src/features/notes/generated/editorPage.json', generateContent };
