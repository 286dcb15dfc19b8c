import { POINT_STREAMS } from '@dove-va/contract/src/point-stream';
import type { ContentReader } from '../content-reader';
import type { SourceTable } from '../sources/source-schema';
import { STREAM_IDS, type StreamId } from './stream-id';
import { streamFileSchema, type StreamDetail, type WasteStream } from './stream-schema';

export function loadStreams(reader: ContentReader, sources: SourceTable) {
  const summaries: Partial<Record<StreamId, WasteStream>> = {};
  const details: Partial<Record<StreamId, StreamDetail>> = {};
  for (const id of STREAM_IDS) {
    const file = `streams/${id}.yaml`;
    const stream = reader.readFile(file, streamFileSchema);
    if (!stream) continue;
    reader.checkReferences(file, 'source', stream.sources, sources);
    const { name, colourHex, destination, ...detail } = stream;
    const centreQuery = POINT_STREAMS.find((pointStream) => pointStream === id) ?? null;
    summaries[id] = {
      id,
      name,
      colourHex,
      destination,
      centreQuery,
      needsCentre: centreQuery !== null,
    };
    details[id] = detail;
  }
  return { summaries, details };
}
