// Runs each *.timeZones.test.js file once per zone. Node reads TZ only at process start.
const { spawnSync } = require('node:child_process');

const TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), 'timeZones.test', '--selectProjects', 'logic'],
    { env: { ...process.env, TZ: timeZone }, stdio: 'inherit' },
  );
  if (status !== 0) process.exit(1);
}
