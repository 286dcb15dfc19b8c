import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const JSON_TYPE = 'application/json; charset=utf-8';
export const PROTOBUF_TYPE = 'application/x-protobuf';

export const compressWithGzip = promisify(gzip);

/** A response body that is compressed and hashed once and sent many times. */
export interface PreparedBody {
  contentType: string;
  identity: Buffer;
  gzip: Buffer;
  /** Weak, because both encodings share it. */
  etag: string;
}

export async function prepareBody(contentType: string, identity: Buffer): Promise<PreparedBody> {
  const etag = `W/"${hash('sha256', identity, 'base64url')}"`;
  return { contentType, identity, gzip: await compressWithGzip(identity), etag };
}

export function prepareJsonBody(value: unknown): Promise<PreparedBody> {
  return prepareBody(JSON_TYPE, Buffer.from(JSON.stringify(value)));
}

export function acceptsGzip(request: FastifyRequest): boolean {
  return negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) === 'gzip';
}

/** Sends `body` in an encoding that the client accepts, or 304 if the client already has it. */
export function sendPreparedBody(reply: FastifyReply, body: PreparedBody, cacheControl: string) {
  reply.headers({
    'cache-control': cacheControl,
    etag: body.etag,
    vary: 'accept-encoding',
  });
  const { request } = reply;
  const opaqueTag = body.etag.slice('W/'.length);
  if (request.headers['if-none-match']?.includes(opaqueTag)) return reply.code(304).send();
  reply.type(body.contentType);
  if (!acceptsGzip(request)) return reply.send(body.identity);
  return reply.header('content-encoding', 'gzip').send(body.gzip);
}
