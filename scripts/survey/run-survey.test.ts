import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '@dove-va/server/src/database/open-database';
import {
  createCalendarReply,
  createDoorToDoorRow,
  startAmaStandIn,
} from '../../test/support/ama-stand-in';
import { createCalendarContentCopy } from '../../test/support/ama-survey-content';
import { createTestDatabase } from '../../test/support/test-database';
import { startNodeProcess } from '../../test/support/test-process';
import { runSurvey } from './run-survey';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

const SAMPLES = ['Via Alfa', 'Via Beta', 'Via Gamma'].map((street) => ({
  street,
  houseNumbers: ['1', '2'],
}));

let ama, content, reportLines;

function createReply(weekday) {
  return createCalendarReply({ PAP: [createDoorToDoorRow(weekday)] });
}

function surveySamples({ samples = SAMPLES, today = '2027-01-08' } = {}) {
  return runSurvey(samples, {
    amaUrl: ama.url,
    contentDirectory: content.directory,
    cacheDirectory: path.join(content.directory, 'cache'),
    intervalMs: 1000,
    today,
    report: (line) => reportLines.push(line),
  });
}

/** Checks the content, then summarises each schedule as "STREETS: WEEKDAYS, DATE". */
function summarizeContent() {
  const { schedules, sources, faults } = content.load();
  expect(faults).toEqual([]);
  return schedules
    .map(
      ({ area, entries, source }) =>
        `${area.join(' + ')}: ${entries[0].weekdays}, ${sources[source].date}`,
    )
    .sort();
}

function listPauses() {
  return sleep.mock.calls.map(([pauseMs]) => pauseMs);
}

const FIRST_SURVEY = ['Via Alfa + Via Beta: 1, 2027-01-08', 'Via Gamma: 4, 2027-01-08'];

beforeEach(async () => {
  sleep.mockClear();
  reportLines = [];
  content = createCalendarContentCopy();
  ama = await startAmaStandIn({
    'VIA ALFA, 1': createReply(1),
    'VIA BETA, 2': createReply(1),
    'VIA GAMMA, 1': createReply(4),
  });
});

afterEach(async () => {
  await ama.stop();
  content.remove();
});

describe('runSurvey', () => {
  it('groups equal replies into dated calendars with their streets', async () => {
    await surveySamples();
    expect(summarizeContent()).toEqual(FIRST_SURVEY);
  });

  it('pauses for the interval between any two requests', async () => {
    await surveySamples();
    expect(listPauses()).toEqual([0, ...Array(ama.requests.length - 1).fill(1000)]);
  });

  it('backs off on errors and honours Retry-After', async () => {
    const failures = [
      { status: 503 },
      { status: 200, body: '<html>' },
      { status: 429, headers: { 'retry-after': '60' } },
    ];
    ama.intercept = () => failures.shift();
    await surveySamples();
    expect(listPauses().slice(0, 5)).toEqual([0, 2000, 4000, 60_000, 1000]);
  });

  it('resumes without repeating a request that succeeded', async () => {
    ama.intercept = (url) => (url.search.includes('GAMMA') ? { status: 500 } : undefined);
    await expect(surveySamples()).rejects.toThrow('Surveyed 2 of 3 addresses');
    ama.intercept = () => undefined;
    ama.requests.length = 0;
    await surveySamples();
    expect(ama.requests.map(({ search }) => search)).toEqual(['?via=VIA+GAMMA&civico=1']);
    expect(summarizeContent()).toEqual(FIRST_SURVEY);
  });

  it('stops after three consecutive failed addresses', async () => {
    ama.intercept = () => ({ status: 500 });
    await expect(surveySamples({ samples: [...SAMPLES, ...SAMPLES] })).rejects.toThrow('0 of 6');
    expect(reportLines.filter((line) => line.includes('HTTP status 500'))).toHaveLength(3);
  });

  it('keeps earlier calendars when every request fails', async () => {
    await surveySamples();
    ama.intercept = () => ({ status: 500 });
    await expect(surveySamples({ today: '2027-02-01' })).rejects.toThrow('run again to resume');
    expect(summarizeContent()).toEqual(FIRST_SURVEY);
  });

  it('keeps earlier calendars when AMA knows no address', async () => {
    await surveySamples();
    ama.replies = {};
    await surveySamples({ today: '2027-02-01' });
    expect(summarizeContent()).toEqual(FIRST_SURVEY);
  });

  it('replaces the calendar of a surveyed street and keeps the others', async () => {
    await surveySamples();
    ama.replies['VIA GAMMA, 1'] = createReply(6);
    await surveySamples({ samples: SAMPLES.slice(2), today: '2027-01-09' });
    expect(summarizeContent()).toEqual([FIRST_SURVEY[0], 'Via Gamma: 6, 2027-01-09']);
  });

  it('records a street under AMA’s name when that name differs', async () => {
    ama.replies = { 'VIA ALFANO, 1': createReply(2) };
    await surveySamples();
    expect(summarizeContent()).toEqual(['VIA ALFANO: 2, 2027-01-08']);
  });

  it('reports an unknown stream name and keeps the known streams', async () => {
    ama.replies['VIA GAMMA, 1'].result[0].PAP.push(
      createDoorToDoorRow(2, { DESCR_FRAZIONE: 'RIFIUTO RD LEGNO' }),
    );
    await surveySamples();
    expect(reportLines).toContain('Warning: unknown stream name "RIFIUTO RD LEGNO"');
    expect(summarizeContent()).toEqual(FIRST_SURVEY);
  });
});

describe('the survey command', () => {
  let testDatabase;
  beforeEach(async () => {
    testDatabase = await createTestDatabase();
  });
  afterEach(() => testDatabase.drop());

  function runCommand() {
    const environment = {
      AMA_URL: ama.url,
      DATABASE_URL: testDatabase.url,
      DATA_DIR: content.directory,
    };
    return startNodeProcess(path.join(__dirname, '../survey.ts'), environment, [
      '--content',
      content.directory,
    ]).waitForExit();
  }

  it('files an imported address under the municipio of AMA’s reply', async () => {
    const database = await openDatabase(testDatabase.url);
    const address = { street: 'Via Beta', number: '2', lat: 41.9, lon: 12.5, districtId: 4 };
    await database.insertInto('houseNumbers').values(address).execute();
    await database.destroy();
    expect(await runCommand()).toMatchObject({ exitCode: 0 });
    expect(content.load().schedules).toMatchObject([{ districtId: 5, area: ['Via Beta'] }]);
  });

  it('asks for an import when the database has no addresses', async () => {
    expect(await runCommand()).toEqual({
      exitCode: 1,
      output: expect.stringContaining('npm run import'),
    });
  });
});
