import { bytesIn, type FilePart, partLimits } from '@pargar/contract';
import { expect, test, vi } from 'vitest';
import { RequestError } from '../failure';
import { createSupply } from './supply';

test('reads that fail are held, and each is served once after a resume', async () => {
  let online = false;
  const [onBytes, onHeld] = [vi.fn(), vi.fn()];
  const read = vi.fn(async (parts: FilePart[]) => {
    if (!online) throw new RequestError({ code: 'offline' });
    return parts.map(({ position }) => `at ${position}`);
  });
  const supply = createSupply(read, { onBytes, onHeld });
  const ids = [1, 2, 3, 4, 5, 6, 7];
  for (const id of ids) supply.request({ id, position: id * 10, length: 10 });
  await vi.waitFor(() => expect(onHeld).toHaveBeenCalledWith({ code: 'offline' }));
  expect(read).toHaveBeenCalledTimes(4);

  online = true;
  supply.resume();
  await vi.waitFor(() => expect(onBytes.mock.calls.sort()).toEqual(ids.map((id) => [id, `at ${id * 10}`])));
});

test('hundreds of small reads take a few requests, each within the server’s limits', async () => {
  const onBytes = vi.fn();
  const read = vi.fn(async (parts: FilePart[]) => parts.map(({ position }) => `at ${position}`));
  const supply = createSupply(read, { onBytes, onHeld: vi.fn() });
  for (let id = 0; id < 300; id++) {
    supply.request({ id, position: id * 1e6, length: id === 20 ? partLimits.bytes : 100 });
  }
  await vi.waitFor(() => expect(onBytes).toHaveBeenCalledTimes(300));
  for (const [id, base64] of onBytes.mock.calls) expect(base64).toBe(`at ${id * 1e6}`);
  expect(read.mock.calls.length).toBeLessThan(10);
  for (const [parts] of read.mock.calls) {
    expect(parts.length).toBeLessThanOrEqual(partLimits.count);
    expect(bytesIn(parts)).toBeLessThanOrEqual(partLimits.bytes);
  }
});

test('closing aborts what runs and starts nothing more', () => {
  const signals: AbortSignal[] = [];
  const supply = createSupply((_parts, signal) => new Promise(() => signals.push(signal)), {
    onBytes: vi.fn(),
    onHeld: vi.fn(),
  });
  supply.request({ id: 1, position: 0, length: 10 });
  supply.close();
  supply.request({ id: 2, position: 10, length: 10 });
  expect(signals.map(({ aborted }) => aborted)).toEqual([true]);
});
