import { execFileSync } from 'node:child_process';

/** Jest cannot change the zone of its own process, so each zone gets a child process. */
function listPeriodsInZone(zone, openingHours, date) {
  const script = `
    const { createHoursReader } = require('./hours-reader.ts');
    const reader = createHoursReader(require('opening_hours'));
    console.log(JSON.stringify(reader.listPeriods(...process.argv.slice(1))));`;
  const output = execFileSync(
    process.execPath,
    ['-r', 'tsx/cjs', '-e', script, openingHours, date],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: zone },
    },
  );
  return JSON.parse(output.toString());
}

test.each([
  ['Pacific/Kiritimati', '2027-01-08'],
  ['Europe/Rome', '2027-03-28'],
  ['Europe/Rome', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/Santiago', '2027-09-05'],
])('a device in %s reads the same hours on %s', (zone, date) => {
  expect(listPeriodsInZone(zone, 'Mo-Su 08:30-13:00,20:00-02:30', date)).toEqual([
    { startMinute: 0, endMinute: 150 },
    { startMinute: 510, endMinute: 780 },
    { startMinute: 1200, endMinute: 1440 },
  ]);
});
