// Reads the output of `expo export`: prints each bundle's size, and fails if one has dev code.
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|benchmarks)\/|\.test\.jsx?$/;

const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  if (!sources.includes('/src/app/App.jsx')) {
    throw new Error(`The ${platform} source map has no root-relative path /src/app/App.jsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev code: ${devSources.join(', ')}`);
  }
  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
}
