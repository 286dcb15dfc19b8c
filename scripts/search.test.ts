import { spawnSync } from 'node:child_process';
import path from 'node:path';

function runSearch(args, input = '') {
  const cwd = path.join(__dirname, '..');
  return spawnSync('npm', ['run', '--silent', 'search', '--', ...args], {
    cwd,
    input,
    encoding: 'utf8',
  });
}

function readReplies(args, input) {
  return runSearch(args, input)
    .stdout.trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('prints one line per input line, without BOM or carriage returns', () => {
  const replies = readReplies(['--lang', 'it'], '\uFEFFpila\r\n\r\nzzqx');
  expect(replies.map(({ query, results }) => [query, results.length])).toEqual([
    ['pila', 5],
    ['', 0],
    ['zzqx', 0],
  ]);
});

test('prints the stream of the selected case, or else of the first', () => {
  const replies = readReplies(['--lang', 'en'], 'cartone pizza unto\npizza box\n');
  expect(replies.map(({ results }) => results[0])).toEqual([
    { id: 'pizza-box', name: 'Pizza box', streamId: 'organic', approximate: false },
    { id: 'pizza-box', name: 'Pizza box', streamId: 'paper', approximate: false },
  ]);
});

test.each([
  [['--lang', 'fr'], 'Unsupported --lang "fr"'],
  [['pila'], 'queries are read from standard input'],
])('refuses the arguments %j', (args, expectedMessage) => {
  expect(runSearch(args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
