import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../../scripts/expo-cli';

let outputDirectory;

/** Returns the source files of every bundle of `platform`, relative to the repository. */
function listBundledFiles(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(directory, file), 'utf8')).sources);
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'dove-va-export-'));
  // The Hermes compiler has no Linux binary for Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo(
    MOBILE_DIRECTORY,
    [
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...bytecodeArguments,
    ],
    {
      API_URL: 'https://doveva.example',
      NODE_ENV: 'production',
    },
  );
}, 1_200_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android', 'web'])('the %s release bundle', (platform) => {
  test('contains the real HTTP client', () => {
    expect(listBundledFiles(platform)).toContain('/mobile/src/services/http-client.ts');
  });

  test('contains no stand-in, test or server code', () => {
    expect(
      listBundledFiles(platform).filter((file) => /^\/(dev|test|server)\/|\.test\./.test(file)),
    ).toEqual([]);
  });
});
