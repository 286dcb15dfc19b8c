import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { buildContent } from '@dove-va/content/src/build-content';
import { LANGUAGES, type Language } from '@dove-va/contract/src/language';
import {
  createSearchEngine,
  getResultStreamId,
} from '@dove-va/mobile/src/features/search/engine/search-engine';
import { exitWithError } from '@dove-va/server/src/error-message';

const CONTENT_DIRECTORY = path.join(__dirname, '..', 'content');
const PRINTED_RESULT_COUNT = 5;
const BYTE_ORDER_MARK = /^\uFEFF/;
const USAGE = `Usage: npm run --silent search -- [--lang ${LANGUAGES.join('|')}] < QUERY_FILE`;

function parseLanguage(args: string[]): Language {
  const { values, positionals } = parseArgs({
    args,
    options: { lang: { type: 'string', default: 'it' } },
    allowPositionals: true,
  });
  if (positionals.length > 0) {
    throw new Error(
      `Unexpected argument "${positionals[0]}": queries are read from standard input.\n${USAGE}`,
    );
  }
  const language = LANGUAGES.find((candidate) => candidate === values.lang.toLowerCase());
  if (!language) throw new Error(`Unsupported --lang "${values.lang}".\n${USAGE}`);
  return language;
}

/** Prints one JSON line for each line of standard input. */
async function runSearch(): Promise<void> {
  const language = parseLanguage(process.argv.slice(2));
  const engine = createSearchEngine(buildContent(CONTENT_DIRECTORY).bundle.catalogue);
  if (process.stdin.isTTY) console.error('Type one query per line. Ctrl+D ends the input.');

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const query = line.replace(BYTE_ORDER_MARK, '');
    const results = engine
      .search(query, language)
      .slice(0, PRINTED_RESULT_COUNT)
      .map((result) => ({
        id: result.item.id,
        name: result.item.name[language],
        streamId: getResultStreamId(result),
        approximate: result.isApproximate,
      }));
    console.log(JSON.stringify({ query, results }));
  }
}

// A reader such as `head` may close the pipe before the input ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') process.exit(0);
  exitWithError(error);
});
runSearch().catch(exitWithError);
