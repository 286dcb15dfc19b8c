import { POINT_STREAMS } from '@dove-va/contract/src/point-stream';

export const KERBSIDE_STREAM_IDS = [
  'paper',
  'plastic-metal',
  'glass',
  'organic',
  'residual',
] as const;

/** All streams, in display order. */
export const STREAM_IDS = [
  ...KERBSIDE_STREAM_IDS,
  ...POINT_STREAMS,
  'back-to-seller',
  'ask-ama',
] as const;

export type StreamId = (typeof STREAM_IDS)[number];
export type KerbsideStreamId = (typeof KERBSIDE_STREAM_IDS)[number];

export function isKerbsideStream(streamId: StreamId): streamId is KerbsideStreamId {
  return KERBSIDE_STREAM_IDS.some((kerbsideId) => kerbsideId === streamId);
}
