import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

export function createSecurityHeadersHook(): onRequestHookHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks plain HTTP on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web inserts style elements and attributes.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // maplibre-gl draws its controls from data: URLs and decodes images from blob: URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // Browsers report these two as errors on plain HTTP, and the app has no session to isolate.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
