import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import {
  COORDINATE_UNITS_PER_DEGREE,
  ELEMENT_TYPES,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './osm-element';

// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF specification.

const MAX_ELEMENTS_PER_BLOCK = 8000;

/** Returns the index of `text` in the block's string table, adding it if it is new. */
type InternString = (text: string) => number;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeDenseNodes(nodes: OsmNode[], intern: InternString): Uint8Array {
  const toUnits = (degrees: number) => Math.round(degrees * COORDINATE_UNITS_PER_DEGREE);
  const keysAndValues: number[] = [];
  for (const { tags = {} } of nodes) {
    for (const [key, value = ''] of Object.entries(tags)) {
      keysAndValues.push(intern(key), intern(value));
    }
    keysAndValues.push(0);
  }
  return encodeMessage((dense) => {
    dense.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
    dense.writePackedSVarint(8, toDeltas(nodes.map(({ lat }) => toUnits(lat))));
    dense.writePackedSVarint(9, toDeltas(nodes.map(({ lon }) => toUnits(lon))));
    dense.writePackedVarint(10, keysAndValues);
  });
}

function encodeWayOrRelation(element: OsmWay | OsmRelation, intern: InternString): Uint8Array {
  const tags = Object.entries(element.tags ?? {});
  const keys = tags.map(([key]) => intern(key));
  const values = tags.map(([, value = '']) => intern(value));
  return encodeMessage((message) => {
    message.writeVarintField(1, element.id);
    message.writePackedVarint(2, keys);
    message.writePackedVarint(3, values);
    if (element.type === 'way') {
      message.writePackedSVarint(8, toDeltas(element.refs));
      return;
    }
    const roles = element.members.map(({ role }) => intern(role));
    const types = element.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
    message.writePackedVarint(8, roles);
    message.writePackedSVarint(9, toDeltas(element.members.map(({ ref }) => ref)));
    message.writePackedVarint(10, types);
  });
}

/** Encodes `elements`, which are all of one type, as a PrimitiveBlock. */
function encodeBlock(elements: OsmElement[]): Uint8Array {
  // Index 0 is reserved as the delimiter of dense nodes' tags.
  const indexByString = new Map<string, number>();
  const intern: InternString = (text) => {
    const index = indexByString.get(text) ?? indexByString.size + 1;
    indexByString.set(text, index);
    return index;
  };
  const primitiveGroup = encodeMessage((group) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) group.writeBytesField(2, encodeDenseNodes(nodes, intern));
    for (const element of elements.filter((candidate) => candidate.type !== 'node')) {
      group.writeBytesField(element.type === 'way' ? 3 : 4, encodeWayOrRelation(element, intern));
    }
  });
  const stringTable = encodeMessage((table) => {
    for (const text of ['', ...indexByString.keys()]) table.writeStringField(1, text);
  });
  return encodeMessage((block) => {
    block.writeBytesField(1, stringTable);
    block.writeBytesField(2, primitiveGroup);
  });
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', payload: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, payload.length);
    message.writeBytesField(3, deflateSync(payload, { level: 1 }));
  });
  const blobHeader = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(blobHeader.length);
  return Buffer.concat([headerLength, blobHeader, blob]);
}

type ElementBatches = AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

async function* encodeFile(batches: ElementBatches): AsyncGenerator<Buffer> {
  const header = encodeMessage((message) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) message.writeStringField(4, feature);
  });
  yield encodeFileBlock('OSMHeader', header);
  for await (const batch of batches) {
    for (const type of ELEMENT_TYPES) {
      const elements = batch.filter((element) => element.type === type);
      while (elements.length > 0) {
        yield encodeFileBlock('OSMData', encodeBlock(elements.splice(0, MAX_ELEMENTS_PER_BLOCK)));
      }
    }
  }
}

/** Writes `batches` to `file` as `.osm.pbf`: of each batch the nodes, then ways, then relations. */
export function writeOsmFile(file: string, batches: ElementBatches): Promise<void> {
  return writeFile(file, encodeFile(batches));
}
