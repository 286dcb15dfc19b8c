import { loadArticles } from './articles/load-articles';
import { CONTENT_FORMAT, contentBundleSchema } from './bundle-schema';
import { loadCalendar } from './calendar/load-calendar';
import { loadCentres } from './centres/load-centres';
import { ContentReader, toTable, type ContentFault } from './content-reader';
import { localizedTextSchema } from './fields';
import { loadItems } from './items/load-items';
import { loadPlaces } from './places/load-places';
import { RELEASE_FILE, releaseFileSchema } from './release';
import { loadVocabulary } from './search/load-vocabulary';
import { loadSources } from './sources/load-sources';
import { loadStreams } from './streams/load-streams';

export class InvalidContentError extends Error {
  constructor(readonly faults: ContentFault[]) {
    super(faults.map(({ file, message }) => `content/${file}: ${message}`).join('\n'));
  }
}

/** Builds the files in `contentDirectory`. Throws InvalidContentError with every fault found. */
export function buildContent(contentDirectory: string) {
  const reader = new ContentReader(contentDirectory);
  const release = reader.readFile(RELEASE_FILE, releaseFileSchema);
  const { sources, principles } = loadSources(reader);
  const phrases = toTable(reader.readTables('phrases', localizedTextSchema));
  const vocabulary = loadVocabulary(reader);
  const streams = loadStreams(reader, sources);
  const items = loadItems(reader, {
    sources,
    principles,
    phrases,
    qualifiers: vocabulary.qualifiers,
  });
  const articles = loadArticles(reader, sources);
  const centres = loadCentres(reader, sources);
  const calendar = loadCalendar(reader, sources);
  const places = loadPlaces(reader);
  if (reader.faults.length > 0) throw new InvalidContentError(reader.faults);

  const meta = {
    version: release?.version,
    publishedAt: release?.publishedAt,
    itemCount: items.summaries.length,
  };
  const bundle = contentBundleSchema.parse({
    format: CONTENT_FORMAT,
    catalogue: { meta, streams: streams.summaries, phrases, vocabulary, items: items.summaries },
    guide: {
      streams: streams.details,
      items: items.details,
      sources,
      principles,
      articles,
      centres,
      calendar,
    },
  });
  return { bundle, places };
}
