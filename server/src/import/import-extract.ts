import path from 'node:path';
import type { Database } from '../database/database';
import type { RoadGraphTile } from '../map-data/map-data';
import { saveMapData } from '../map-data/map-data-repository';
import { loadValhalla } from '../routing/valhalla';
import { isHttpUrl } from '../settings';
import { buildRoadGraph } from './build-road-graph';
import { downloadExtract } from './download-extract';
import { indexExtract } from './index-extract';
import { readOsmFile } from './osm/read-osm-file';
import { formatSummary, startStage, type ReportProgress } from './progress';
import { scanExtract } from './scan-extract';
import { writeRoadNetwork } from './write-road-network';

interface ImportOptions {
  database: Database;
  /** An empty directory for temporary files. The caller removes it. */
  workDirectory: string;
  reportProgress: ReportProgress;
}

/**
 * Replaces the map data with that of `source`, the path or URL of an `.osm.pbf` extract. Nothing
 * changes before the final transaction commits.
 */
export async function importExtract(source: string, options: ImportOptions): Promise<void> {
  const { database, workDirectory, reportProgress } = options;
  let extractFile = source;
  if (isHttpUrl(source)) {
    extractFile = path.join(workDirectory, 'download.osm.pbf');
    await downloadExtract(source, extractFile, startStage(`Downloading ${source}`, reportProgress));
  }

  const readBlocks = (stage: string) => readOsmFile(extractFile, startStage(stage, reportProgress));
  const index = await indexExtract(readBlocks('Indexing the extract'));

  // The graph is built before the addresses are read, so that their memory peaks do not add up.
  let roadGraphTiles: RoadGraphTile[] = [];
  if (await loadValhalla()) {
    const roadsFile = path.join(workDirectory, 'roads.osm.pbf');
    await writeRoadNetwork(readBlocks('Reading roads'), index.nodes, roadsFile);
    reportProgress('Building the road graph');
    roadGraphTiles = await buildRoadGraph(roadsFile, workDirectory);
  } else {
    reportProgress('Skipping the road graph: Valhalla has no binary for this platform');
  }

  const result = await scanExtract(readBlocks('Reading points and addresses'), index);
  reportProgress('Saving to PostgreSQL');
  await saveMapData(database, { ...result, roadGraphTiles });
  for (const line of formatSummary(result)) reportProgress(line);
}
