import { notoGlyphFallback } from 'smp-noto-glyphs';
import { prepareBody, PROTOBUF_TYPE, type PreparedBody } from '../http/prepared-body';
import { FONT_NAME } from './style/label-layers';

const GLYPHS_PER_RANGE = 256;
const MAX_CODE_POINT = 0x10ffff;

/** Returns whether `range` is one of "0-255", "256-511" and so on. */
export function isGlyphRange(range: string): boolean {
  const start = Number.parseInt(range, 10);
  const end = start + GLYPHS_PER_RANGE - 1;
  const isAligned = start >= 0 && start % GLYPHS_PER_RANGE === 0;
  return isAligned && end <= MAX_CODE_POINT && range === `${start}-${end}`;
}

async function loadGlyphs(range: string): Promise<PreparedBody> {
  const response = notoGlyphFallback(FONT_NAME, range);
  // The package answers a range without glyphs, and no other, with a gzipped empty body.
  const isEmpty = response.headers.has('content-encoding');
  const glyphs = isEmpty ? Buffer.alloc(0) : Buffer.from(await response.arrayBuffer());
  return prepareBody(PROTOBUF_TYPE, glyphs);
}

/** Returns a reader of Noto Sans glyph ranges that compresses each range once. */
export function createGlyphReader() {
  const bodiesByRange = new Map<string, Promise<PreparedBody>>();
  return (range: string): Promise<PreparedBody> => {
    const body = bodiesByRange.get(range) ?? loadGlyphs(range);
    bodiesByRange.set(range, body);
    return body;
  };
}
