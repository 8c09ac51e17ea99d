import compress from '@fastify/compress';
import helmet from '@fastify/helmet';

const SELF = "'self'";
const LOCAL_DATA = [SELF, 'blob:', 'data:'];
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

// There is no upgrade-insecure-requests, which would break http://localhost.
const directives = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: LOCAL_DATA,
  fontSrc: LOCAL_DATA,
  connectSrc: LOCAL_DATA,
  frameAncestors: [SELF],
  formAction: [SELF],
  baseUri: [SELF],
  objectSrc: ["'none'"],
};

/** Security headers, compression, and no caching unless a route asks for it. */
export async function setHeaders(app) {
  await app.register(helmet, {
    contentSecurityPolicy: {useDefaults: false, directives},
    strictTransportSecurity: {includeSubDomains: false},
  });
  await app.register(compress, {globalDecompression: false});
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    // Within one machine, compressing rows takes longer than sending them.
    if (!request.routeOptions.config.isPublic && LOOPBACK.test(request.ip)) {
      request.headers['x-no-compression'] = 'loopback';
    }
    done();
  });
}
