// Writes every generated file. With --check, fails if one differs from its generator's output.
// Other arguments select generators by name.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const GENERATOR_DIRECTORY = path.join(__dirname, 'generate');

function listGeneratorNames() {
  return fs
    .readdirSync(GENERATOR_DIRECTORY)
    .filter((fileName) => /^\w+\.js$/.test(fileName))
    .map((fileName) => path.basename(fileName, '.js'));
}

async function runGenerators() {
  const { values, positionals } = parseArgs({
    options: { check: { type: 'boolean' } },
    allowPositionals: true,
  });
  for (const name of positionals.length > 0 ? positionals : listGeneratorNames()) {
    const { outputPath, generateContent } = require(path.join(GENERATOR_DIRECTORY, name));
    const absolutePath = path.join(ROOT_DIRECTORY, outputPath);
    const content = await generateContent();
    if (fs.existsSync(absolutePath) && fs.readFileSync(absolutePath, 'utf8') === content) continue;
    if (values.check) {
      console.error(`${outputPath} is out of date. Run: npm run generate`);
      process.exitCode = 1;
    } else {
      fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
      fs.writeFileSync(absolutePath, content);
      console.log(`Wrote ${outputPath}`);
    }
  }
}

runGenerators();
