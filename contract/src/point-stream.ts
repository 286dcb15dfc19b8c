/** Streams that have drop-off points, in the order of the finder's filter. */
export const POINT_STREAMS = [
  'bulky',
  'batteries',
  'medicines',
  'electricals',
  'hazardous',
  'oil',
  'clothes',
  'garden',
  'rubble',
] as const;

export type PointStream = (typeof POINT_STREAMS)[number];
