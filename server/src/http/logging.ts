import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import pino from 'pino';
import type { Settings } from '../settings';

// Lines go out in batches, not with a system call each. Pino writes what is left when the process exits.
// If the log's reader stalls, lines past `maxLength` are dropped, so that memory stays bounded.
const batches = pino.destination({ sync: false, minLength: 8192, maxLength: 16_000_000, periodicFlush: 100 });

const standardOutput = {
  write(line: string): void {
    batches.write(line);
    // An error may be the last thing that a process says.
    if (line.startsWith('{"level":50')) batches.flush();
  },
};

export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: standardOutput,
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
