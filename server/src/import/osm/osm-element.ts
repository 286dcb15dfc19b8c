export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node ids. */
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** In the order of a sorted file, which is also that of the PBF format's member type codes. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

/** OSM stores coordinates as integers in units of 1e-7 degrees. */
export const COORDINATE_UNITS_PER_DEGREE = 1e7;
