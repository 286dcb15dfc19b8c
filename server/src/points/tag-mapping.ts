import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { POINT_STREAMS, type PointStream } from '@dove-va/contract/src/point-stream';
import type { OsmTags } from '../import/osm/osm-element';
import type { OsmPoint } from '../map-data/map-data';

type PointKind = OsmPoint['kind'];

export type PointExclusion =
  | 'disused site'
  | 'private access'
  | 'parafarmacia or other shop'
  | 'centre of a private firm or another town'
  | 'no drop-off stream tagged';

export type TagMapping =
  | { type: 'point'; fields: Omit<OsmPoint, 'id' | 'lat' | 'lon'> }
  | { type: 'excluded'; reason: PointExclusion }
  | { type: 'unrelated' };

/** Materials are tagged either as `recycling:<material>=yes` or in the list `waste=<material>`. */
const MATERIALS_BY_STREAM: Record<PointStream, string[]> = {
  bulky: [],
  batteries: ['batteries'],
  medicines: ['medicines', 'drugs'],
  electricals: ['electrical_appliances', 'electrical_items'],
  hazardous: ['hazardous_waste'],
  oil: ['cooking_oil'],
  clothes: ['clothes'],
  garden: ['green_waste', 'garden_waste'],
  rubble: ['rubble'],
};

/** The other streams include things that no street container takes, whatever its tags say. */
const CONTAINER_STREAMS: PointStream[] = ['batteries', 'medicines', 'oil', 'clothes'];

const CONTAINER_AMENITIES = ['recycling', 'waste_basket', 'waste_disposal'];

const PARAFARMACIA_PATTERN = /\bpara ?(f|ph)arma/;
const PHARMACY_PATTERN = /(f|ph)armac/;
const OTHER_SHOP_PATTERN = /\b(ortopedia|ottica|optica|erboristeria|sanitaria)\b/;
const CITY_OPERATOR_PATTERN =
  /\b(ama|a m a|amaroma|azienda municipale ambiente|roma capitale|comune di roma)\b/;
const OTHER_OPERATOR_PATTERN =
  /\b(s ?r ?l|s ?p ?a|s ?n ?c|s ?a ?s|comune di|rottami|metalli)\b|demoli[zt]/;

function getKind(amenity: string | undefined, tags: OsmTags): PointKind | null {
  if (amenity === 'pharmacy' || (!amenity && tags.healthcare === 'pharmacy')) return 'pharmacy';
  if (amenity === 'recycling' && tags.recycling_type === 'centre') return 'centre';
  return amenity && CONTAINER_AMENITIES.includes(amenity) ? 'container' : null;
}

function isDisused(tags: OsmTags): boolean {
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    tags.opening_hours === 'closed' ||
    tags.opening_hours === 'off'
  );
}

function isOtherShop(tags: OsmTags): boolean {
  const name = normalizeText(`${tags.name ?? ''} ${tags.brand ?? ''}`);
  return (
    tags.dispensing === 'no' ||
    PARAFARMACIA_PATTERN.test(name) ||
    (OTHER_SHOP_PATTERN.test(name) && !PHARMACY_PATTERN.test(name))
  );
}

function hasOtherOperator(tags: OsmTags): boolean {
  if (tags.operator) return !CITY_OPERATOR_PATTERN.test(normalizeText(tags.operator));
  const name = normalizeText(tags.name ?? '');
  return !CITY_OPERATOR_PATTERN.test(name) && OTHER_OPERATOR_PATTERN.test(name);
}

function findExclusion(kind: PointKind, tags: OsmTags): PointExclusion | null {
  if (isDisused(tags)) return 'disused site';
  if (tags.access === 'private' || tags.access === 'no') return 'private access';
  if (kind === 'pharmacy' && isOtherShop(tags)) return 'parafarmacia or other shop';
  if (kind === 'centre' && hasOtherOperator(tags)) {
    return 'centre of a private firm or another town';
  }
  return null;
}

function acceptsStream(kind: PointKind, tags: OsmTags, stream: PointStream): boolean {
  if (stream === 'bulky') return kind === 'centre';
  if (kind !== 'centre' && !CONTAINER_STREAMS.includes(stream)) return false;
  const materials = MATERIALS_BY_STREAM[stream];
  const values = materials.map((material) => tags[`recycling:${material}`]);
  const isListed = tags.waste?.split(';').some((material) => materials.includes(material.trim()));
  if (values.includes('yes') || isListed) return true;
  return kind === 'pharmacy' && stream === 'medicines' && !values.includes('no');
}

export function getStreetName(tags: OsmTags): string | undefined {
  return tags['addr:street'] ?? tags['addr:place'];
}

function formatAddress(tags: OsmTags): string | null {
  const street = getStreetName(tags);
  return street ? `${street} ${tags['addr:housenumber'] ?? ''}`.trim() : null;
}

/** Decides whether an OSM element with `tags` is a public drop-off point, and what it takes. */
export function mapTagsToPoint(tags: OsmTags): TagMapping {
  const formerAmenity = tags['disused:amenity'] ?? tags['abandoned:amenity'];
  if (!tags.amenity && formerAmenity && getKind(formerAmenity, tags)) {
    return { type: 'excluded', reason: 'disused site' };
  }
  const kind = getKind(tags.amenity, tags);
  if (!kind) return { type: 'unrelated' };
  const reason = findExclusion(kind, tags);
  if (reason) return { type: 'excluded', reason };
  const streams = POINT_STREAMS.filter((stream) => acceptsStream(kind, tags, stream));
  if (streams.length === 0) return { type: 'excluded', reason: 'no drop-off stream tagged' };
  return {
    type: 'point',
    fields: {
      kind,
      name: tags.name ?? null,
      address: formatAddress(tags),
      streams,
      openingHours: tags.opening_hours ?? null,
    },
  };
}
