import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from './osm-element';

const DAMAGED_FILE_MESSAGE = 'The file is truncated, damaged or not in .osm.pbf format';

/** OSMTransform throws on bad input, which would be an uncaught exception, not a stream error. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch {
      callback(new Error(DAMAGED_FILE_MESSAGE));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch {
      callback(new Error(DAMAGED_FILE_MESSAGE));
    }
  }
}

/** Yields the elements of `file` block by block, and reports the fraction of bytes read. */
export async function* readOsmFile(
  file: string,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
  const { size } = await stat(file);
  if (size === 0) throw new Error('The file is empty');
  const input = createReadStream(file);
  // Buffered blocks would outlive the young generation and slow garbage collection.
  const parser = new OsmParser({}, { readableHighWaterMark: 1 });
  // The pipeline destroys the parser with any error, so the loop below throws it.
  const blocks: AsyncIterable<object[]> = pipeline(input, parser, () => undefined);
  for await (const block of blocks) {
    // The file header is the only record without a type.
    yield block.filter((record): record is OsmElement => 'type' in record);
    onProgress?.(input.bytesRead / size);
  }
}
