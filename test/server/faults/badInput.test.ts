import { clientEvents, errorReply, limits, pathOf, type Route, submissionRoutes } from '@pargar/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Client, LooseInput } from '../../../dev/apiClient';
import { modules } from '../../../server/src/modules';
import { approve } from '../support/content';
import { expectationsOf, nameOf, servedRoutes, setScene } from '../support/scenes';
import { connectSocket, validEvents } from '../support/socket';
import { badBodies, badHeaders, deeplyNested, floodsOf, type Variant, variantsByField } from './badInput';
import { deploymentForFile } from './deployment';

// A run sends a sample for each field. FUZZ_SEED draws another, and FUZZ_SEED=all sends all that passes the contract.
const { FUZZ_SEED = '1' } = process.env;

const { server, start } = await deploymentForFile();
const built = await start();

const rawRoutes = new Set(
  modules.flatMap(({ routes }) => routes.filter(({ rawOptions }) => rawOptions).map(({ route }) => route)),
);

/** Draws the same for a route whichever others run. */
function samplerFor(name: string) {
  let seed = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0, Number(FUZZ_SEED) || 0);
  function some<T>(count: number, all: T[]): T[] {
    if (all.length <= count) return all;
    const subset = fc.shuffledSubarray(all, { minLength: count, maxLength: count });
    return fc.sample(subset, { seed: seed++, numRuns: 1, unbiased: true })[0]!;
  }
  // Most go to what passes the contract, since only that reaches the handler.
  const ofField = (variants: Variant[]) => [
    ...some(
      FUZZ_SEED === 'all' ? Infinity : 2,
      variants.filter(({ passes }) => passes),
    ),
    ...some(
      1,
      variants.filter(({ passes }) => !passes),
    ),
  ];
  return { some, ofField };
}

interface Probe {
  label: string;
  send(caller: Client): Promise<Response>;
}

// An address can carry neither half a surrogate pair nor an object.
const fitsAddress = ({ label }: Variant) => !/\\ud800|= \{/.test(label);

function probesOf(route: Route, input: LooseInput): Probe[] {
  const { some, ofField } = samplerFor(nameOf(route));
  const changed = (label: string, change: LooseInput): Probe => ({
    label,
    send: (caller) => caller.send(route, { ...input, ...change }),
  });
  const inAddress = (['params', 'query'] as const).flatMap((part) =>
    (route[part] ? variantsByField(part, route[part], input[part]).slice(1) : [])
      .flatMap((variants) => ofField(variants.filter(fitsAddress)))
      .map(({ label, value }) => changed(label, { [part]: value })),
  );
  const inBody = route.body
    ? [
        ...variantsByField('body', route.body, input.body).flatMap(ofField),
        ...some(1, floodsOf(route.body, input.body)),
      ]
    : [];
  // The other routes leave headers and bodies to code that they all share.
  const ofEnvelope = rawRoutes.has(route) ? Infinity : 1;
  const bodies = route.method === 'GET' ? [] : some(ofEnvelope, Object.entries(badBodies));
  return [
    ...inAddress,
    ...bodies.map(([label, init]): Probe => ({
      label,
      send: (caller) => caller.fetch(pathOf(route, input.params), { method: route.method, ...init }),
    })),
    ...inBody.map(({ label, value }) => changed(label, { body: value })),
    ...some(ofEnvelope, badHeaders).map((headers) => changed(Object.keys(headers).join(), { headers })),
  ];
}

/** The status, and what is wrong with the answer if anything is. */
async function answerTo({ label, send }: Probe, caller: Client): Promise<{ status: number; fault?: string }> {
  try {
    const response = await send(caller);
    const [{ status, headers }, text] = [response, await response.text()];
    // Node refuses oversized headers before any route sees them.
    const isOurs = status >= 400 && status !== 431 && headers.get('content-type')?.includes('json');
    const isSound = status < 500 && (!isOurs || errorReply.safeParse(JSON.parse(text)).success);
    return { status, fault: isSound ? undefined : `${status} ${text.slice(0, 200)}` };
  } catch (error) {
    // The server may hang up on a request that it has refused and that is still coming.
    return {
      status: 413,
      fault: label.includes('oversized') ? undefined : String((error as Error).cause ?? error),
    };
  }
}

test.each(servedRoutes.map((route) => [nameOf(route), route] as const))('%s', async (_, route) => {
  const [expectation, who] = expectationsOf(route).flatMap((each) =>
    (['owner', 'team', 'moderator', 'stranger'] as const)
      .filter((caller) => each.outcomes[caller] === 'ok')
      .map((caller) => [each, caller] as const),
  )[0]!;
  async function freshScene() {
    const { people, input } = await setScene(server, route, expectation, who);
    return { caller: built.as(people[who]), probes: probesOf(route, input), isChanged: false };
  }

  const faults: string[] = [];
  let scene = await freshScene();
  for (let index = 0; index < scene.probes.length; index++) {
    const probe = scene.probes[index]!;
    const { status, fault } = await answerTo(probe, scene.caller);
    if (fault) faults.push(`${probe.label}: ${fault}`);
    scene.isChanged ||= status < 400 && route.method !== 'GET';
    // An earlier probe may have used the scene up, and so kept this one from the code that it is meant for.
    if (scene.isChanged && [401, 404, 409, 429].includes(status))
      [scene, index] = [await freshScene(), index - 1];
  }
  expect([...faults, ...built.takeErrors()]).toEqual([]);
});

test('an overlong list is refused by its length, without a look at each item', () => {
  const examined = servedRoutes.flatMap(({ path, body }) =>
    (body ? floodsOf(body, {}) : [])
      .filter(({ value }) => body!.safeParse(value).error!.issues.length > 1000)
      .map(({ label }) => `${path} ${label}`),
  );
  expect(examined).toEqual([]);
});

test.each(Object.entries(validEvents))('the socket event %s', async (name, arrange) => {
  const { body, reply } = clientEvents[name as keyof typeof clientEvents];
  const owner = await server.signIn();
  const valid = await arrange(owner, await server.signIn());
  const { socket } = await connectSocket(built, owner);
  const inBinary = Object.keys(valid).map((field) => ({
    label: field,
    value: { ...valid, [field]: Buffer.alloc(9) },
  }));
  let sent = 0;
  for (const { label, value } of [...variantsByField(name, body, valid).flat(), ...inBinary]) {
    // Or each would count as a resend of the first.
    const isRepeat = Object(value).clientId === Object(valid).clientId;
    const ack = await socket.emitWithAck(
      name,
      isRepeat ? { ...Object(value), clientId: `c${sent++}` } : value,
    );
    expect(reply.or(errorReply).safeParse(ack).success && ack.code !== 'internal', label).toBe(true);
  }
  expect(built.takeErrors()).toEqual([]);
});

test('a malformed or oversized frame ends at most its own socket', async () => {
  const member = await server.signIn();
  const bystander = await connectSocket(built, member);
  const frames = [
    ...[
      '',
      '9',
      '2',
      '2{',
      '2[]',
      '2[null]',
      '2[1]',
      '2["error"]',
      '2["disconnect"]',
      '21["__proto__"]',
      '37[]',
    ],
    ...['0', '0/other,', '0{"token":{"length":1}}', '4"x"', '5999999-["a"]', Buffer.alloc(9)],
    ...Object.keys(clientEvents).flatMap((name) => [
      `2["${name}"]`,
      `21["${name}",${deeplyNested}]`,
      `21["${name}","${'a'.repeat(limits.jsonBytes)}"]`,
      `51-["${name}",{"_placeholder":true,"num":"length"}]`,
    ]),
  ];
  for (const frame of frames) {
    const { socket, closed } = await connectSocket(built, member);
    socket.io.engine.write(frame);
    await socket.emitWithAck('no such event').catch(() => closed);
    socket.close();
  }
  expect((await bystander.socket.emitWithAck('no such event')).code).toBe('not_found');
  expect(built.takeErrors()).toEqual([]);
});

test('whatever was taken can be reviewed, published and listed', async () => {
  const moderator = built.as(await server.signIn('moderator'));
  const query = { limit: limits.maxPageSize };
  for (;;) {
    const { items } = await moderator.call(submissionRoutes.queue, { query });
    if (items.length === 0) break;
    for (const item of items) await approve(moderator, item);
  }
  for (const route of servedRoutes.filter(
    ({ method, params, reply }) => method === 'GET' && !params && reply,
  )) {
    let cursor: string | undefined;
    do {
      const response = await moderator.send(route, { query: { ...query, cursor } });
      expect(response.status, route.path).toBeLessThan(500);
      cursor = ((await response.json()) as { nextCursor?: string } | null)?.nextCursor;
    } while (cursor);
  }
  expect(built.takeErrors()).toEqual([]);
}, 300_000);
