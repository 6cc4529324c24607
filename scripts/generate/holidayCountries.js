const { runPythonModule } = require('../backend/processes');

async function generateContent() {
  const countries = JSON.parse(await runPythonModule(['dev', 'list-countries']));
  return `${JSON.stringify(countries, null, 2)}\n`;
}

module.exports = { outputPath: 'src/features/almanac/data/holidayCountries.json', generateContent };
