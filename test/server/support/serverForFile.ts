import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './testServer';

/** A server that lasts as long as the test file: `const server = await serverForFile()`. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}
