import { createQueryNumberSchema } from '@dove-va/contract/src/query-number';
import * as z from 'zod';
import { ApiError, createInvalidRequestError } from '../http/api-error';
import type { HttpServer } from '../http/http-server';
import { prepareJsonBody, sendPreparedBody } from '../http/prepared-body';
import { isTileCovered, MAX_TILE_ZOOM } from './coverage';
import { createGlyphReader, isGlyphRange } from './glyphs';
import { createMapStyle } from './style/map-style';
import { THEMES } from './style/palette';
import { createCachedTileReader, TILE_TTL_S } from './tile-cache';
import type { TileSource } from './tile-source';

const tileIndexSchema = createQueryNumberSchema(z.number().int().nonnegative());
const tileParamsSchema = z
  .object({
    z: createQueryNumberSchema(z.number().int().min(0).max(MAX_TILE_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'expected less than 2^z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'expected less than 2^z' });

const glyphParamsSchema = z.object({
  fontstack: z.string(),
  range: z.string().refine(isGlyphRange, 'expected a block of 256 code points, such as 0-255'),
});

function registerStyleRoute(app: HttpServer): void {
  const schema = { summary: 'MapLibre style', params: z.object({ theme: z.enum(THEMES) }) };
  app.get('/basemap/style/:theme.json', { schema }, async (request, reply) => {
    const serverUrl = `${request.protocol}://${request.host}`;
    if (!URL.canParse(serverUrl)) throw createInvalidRequestError('host', 'expected a host name');
    const style = createMapStyle(request.params.theme, new URL(serverUrl).origin);
    // The body depends on request headers, so a shared cache must not store it.
    return sendPreparedBody(reply, await prepareJsonBody(style), 'private, max-age=3600');
  });
}

function registerTileRoute(app: HttpServer, tileSource: TileSource): void {
  const readTile = createCachedTileReader(tileSource);
  const cacheControl = `public, max-age=${TILE_TTL_S}`;
  const schema = { summary: 'Vector tile; 204 where there is none', params: tileParamsSchema };
  app.get('/basemap/tiles/:z/:x/:y.pbf', { schema }, async (request, reply) => {
    const sendNoTile = () => reply.code(204).header('cache-control', cacheControl).send();
    if (!isTileCovered(request.params)) return sendNoTile();
    const tile = await readTile(request.params).catch((err: unknown) => {
      request.log.error({ err }, 'Reading from BASEMAP failed');
      const message = 'The tile source is unavailable.';
      throw new ApiError(503, { code: 'basemap_unavailable', message }, 5);
    });
    return tile.identity.length > 0 ? sendPreparedBody(reply, tile, cacheControl) : sendNoTile();
  });
}

function registerGlyphRoute(app: HttpServer): void {
  const readGlyphs = createGlyphReader();
  const schema = { summary: 'Noto Sans glyphs, for any font stack', params: glyphParamsSchema };
  app.get('/basemap/glyphs/:fontstack/:range.pbf', { schema }, async (request, reply) =>
    sendPreparedBody(reply, await readGlyphs(request.params.range), 'public, max-age=2592000'),
  );
}

export function registerBasemapRoutes(app: HttpServer, tileSource: TileSource): void {
  registerStyleRoute(app);
  registerTileRoute(app, tileSource);
  registerGlyphRoute(app);
}
