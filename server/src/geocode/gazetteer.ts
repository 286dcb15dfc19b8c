import type { Coordinates } from '@dove-va/contract/src/coordinates';

interface GazetteerRecord extends Coordinates {
  /** The municipio that contains the position; null where the extract has no boundary for it. */
  districtId: number | null;
}

/** One named OSM highway or square inside Rome. The position is a node near its middle. */
export interface StreetSegment extends GazetteerRecord {
  name: string;
  lengthM: number;
}

/** One OSM address, with `addr:street` (or `addr:place`) and `addr:housenumber` as tagged. */
export interface HouseNumber extends GazetteerRecord {
  street: string;
  number: string;
}

/** One named OSM `place`; `kind` is that tag's value. */
export interface Place extends GazetteerRecord {
  name: string;
  kind: string;
}

/** The imported records that the geocoder indexes. All lists are empty before the first import. */
export interface Gazetteer {
  streetSegments: StreetSegment[];
  houseNumbers: HouseNumber[];
  places: Place[];
}
