const fs = require('node:fs');
const path = require('node:path');

const { packages } = require('../../package-lock.json');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)([.-]|$)/i;
const FONT = { name: 'Pretendard JP', license: 'OFL-1.1', directory: 'src/shared/assets/fonts' };

// Dependencies that run only in Node, at build time or in a development build.
const UNSHIPPED_PATTERNS = [
  /^@(types|typescript|jest)\//,
  /^(@babel\/(?!runtime$)|babel-|jest-|metro-(?!runtime$))/,
  /^@expo\/(?!dom-webview$|log-box$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-dev-client|expo-modules-autolinking|hermes-compiler|react-devtools-core)$/,
  /^(commander|comment-json|lightningcss|loose-envify|tinyglobby|xml2js|yargs)$/,
  /^(follow-redirects|form-data|https-proxy-agent|ws|xmlhttprequest-ssl)$/,
];

// Meta's packages that publish no licence file and have the same licence as react-native.
const REACT_NATIVE_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

/** Returns the key in package-lock.json of the package `name`, as Node resolves it. */
function resolvePackage(parentDirectory, name) {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  if (packages[directory]) return directory;
  if (parentDirectory === '.')
    throw new Error(`package-lock.json has no package with name=${name}`);
  return resolvePackage(path.posix.dirname(parentDirectory), name);
}

// Optional dependencies are not followed, so the result is the same on every platform.
function listShippedPackages() {
  const shippedPackages = new Map();
  function visitPackage(parentDirectory, name) {
    if (UNSHIPPED_PATTERNS.some((pattern) => pattern.test(name))) return;
    const directory = resolvePackage(parentDirectory, name);
    if (shippedPackages.has(directory)) return;
    const { license, dependencies = {} } = packages[directory];
    shippedPackages.set(directory, { name, license, directory });
    Object.keys(dependencies).forEach((dependency) => visitPackage(directory, dependency));
  }

  const { dependencies, devDependencies } = packages[''];
  // Tiptap is a development dependency that ships inside the generated note editor.
  const editorNames = Object.keys(devDependencies).filter((name) => name.startsWith('@tiptap/'));
  [...Object.keys(dependencies), ...editorNames].forEach((name) => visitPackage('.', name));
  return [...shippedPackages.values()];
}

function readFile(...segments) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8');
}

function readLicenseFiles(directory) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFile(directory, fileName))
    .join('\n\n');
}

/** Returns the standard text of `license`, for a package that publishes no licence file. */
function buildStandardText({ name, license, directory }) {
  const { author = `The ${name} authors` } = JSON.parse(readFile(directory, 'package.json'));
  const terms = readFile('scripts/generate/licenseTexts', `${license}.txt`);
  return `${license} License\n\nCopyright (c) ${author.name ?? author}\n\n${terms}`;
}

function readLicenseText(library) {
  if (REACT_NATIVE_PACKAGE_PATTERN.test(library.name))
    return readLicenseFiles('node_modules/react-native');
  return readLicenseFiles(library.directory) || buildStandardText(library);
}

/** Drops Markdown heading marks and joins hard-wrapped lines, which a phone wraps again. */
function splitParagraphs(text) {
  return text
    .replace(/^[ \t]*[-=]{4,}\s*$|^#+ /gm, '')
    .split(/\n\s*\n|\n(?=\s*Copyright (?:\(c\)|©|\d))/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function generateContent() {
  // Most licences differ only in their copyright line, so each paragraph is stored once.
  const indexesByParagraph = new Map();
  function getParagraphIndex(paragraph) {
    if (!indexesByParagraph.has(paragraph))
      indexesByParagraph.set(paragraph, indexesByParagraph.size);
    return indexesByParagraph.get(paragraph);
  }

  const getSortKey = ({ name, directory }) => `${name.replace('@', '').toLowerCase()} ${directory}`;
  const libraryLines = [FONT, ...listShippedPackages()]
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map((library) =>
      JSON.stringify({
        name: library.name,
        license: library.license,
        paragraphIndexes: splitParagraphs(readLicenseText(library)).map(getParagraphIndex),
      }),
    );
  const libraries = [...new Set(libraryLines)].join(',\n');
  const paragraphs = [...indexesByParagraph.keys()].map((text) => JSON.stringify(text)).join(',\n');
  return `{"libraries":[\n${libraries}\n],"paragraphs":[\n${paragraphs}\n]}\n`;
}

module.exports = { outputPath: 'src/features/settings/generated/licenses.json', generateContent };
