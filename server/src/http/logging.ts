import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      // Not the error's other fields: PostgreSQL's `detail` quotes the row.
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}

/** One line for each request. It names the route, since an address can hold a signature or a search. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: request.user?.id,
      },
      'request',
    );
    done();
  });
}
