const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { SERVER_DIRECTORY } = require('../backend/processes');

const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

async function generateContent() {
  const { default: generateTypes, astToString } = await import('openapi-typescript');
  const documentUrl = pathToFileURL(path.join(SERVER_DIRECTORY, 'openapi.json'));
  // Without this option, an optional request field that has a default is declared as required.
  return HEADER + astToString(await generateTypes(documentUrl, { defaultNonNullable: false }));
}

module.exports = { outputPath: 'src/shared/api/schema.d.ts', generateContent };
