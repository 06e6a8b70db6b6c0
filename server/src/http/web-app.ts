import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';

/** Metro puts a content hash in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web and expo-font insert their style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // MapLibre decodes its images from data and blob URLs.
  imgSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

function isPageRequest({ method, headers }: FastifyRequest): boolean {
  return (
    (method === 'GET' || method === 'HEAD') &&
    (headers.accept ?? '').includes('text/html')
  );
}

/**
 * Answers every path outside the API. With `webDirectory` it serves that web
 * export, and a link to any page gets index.html for the app to route.
 */
export async function serveWebApp(
  server: FastifyInstance,
  { webDirectory }: { readonly webDirectory?: string }
): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: CONTENT_SECURITY_POLICY,
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  if (webDirectory !== undefined) {
    await server.register(fastifyStatic, {
      root: path.resolve(webDirectory),
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, filePath) =>
        reply.header(
          'cache-control',
          HASHED_FILE_PATTERN.test(path.basename(filePath))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache'
        ),
    });
  }
  server.setNotFoundHandler((request, reply) => {
    if (webDirectory !== undefined && isPageRequest(request)) {
      return reply.sendFile('index.html');
    }
    throw new ApiError('route_not_found', 'No route has this method and path');
  });
}
