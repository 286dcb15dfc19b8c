import path from 'node:path';
import * as z from 'zod';

export function isHttpUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

const DATABASE_URL_MESSAGE =
  "set it to PostgreSQL's address, for example postgresql://user:password@localhost:5432/dove_va";

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().default('.data'),
  WEB_DIR: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(12_000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected comma-separated IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  OSM_SOURCE: z
    .string()
    .default('https://download.openstreetmap.fr/extracts/europe/italy/lazio-latest.osm.pbf'),
  BASEMAP: z
    .string()
    .refine(
      (source) => isHttpUrl(source) !== source.endsWith('.pmtiles'),
      'expected the URL of a TileJSON document or the path of a local .pmtiles file',
    )
    .default('https://tiles.openfreemap.org/planet'),
});

/** Resolves a relative file path against the directory where npm was invoked; keeps a URL. */
export function resolveSource(source: string, environment: NodeJS.ProcessEnv): string {
  return isHttpUrl(source) ? source : path.resolve(environment.INIT_CWD ?? '.', source);
}

/** Validates `environment`. An empty variable counts as unset. Throws a one-line error. */
export function parseSettings(environment: NodeJS.ProcessEnv) {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(variables));
  if (error) {
    const faults = error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(faults.join('; '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    dataDirectory: path.resolve(data.DATA_DIR),
    webDirectory: data.WEB_DIR && path.resolve(data.WEB_DIR),
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    osmSource: resolveSource(data.OSM_SOURCE, environment),
    basemap: resolveSource(data.BASEMAP, environment),
  };
}

export type Settings = ReturnType<typeof parseSettings>;
