import { expect, test, vi } from 'vitest';
import { RequestError } from '../failure';
import { createSupply } from './supply';

test('reads that fail are held, and each is served once after a resume', async () => {
  let online = false;
  const [onBytes, onHeld] = [vi.fn(), vi.fn()];
  const read = vi.fn(async (position: number) => {
    if (!online) throw new RequestError({ code: 'offline' });
    return `at ${position}`;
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

test('closing aborts what runs and starts nothing more', () => {
  const signals: AbortSignal[] = [];
  const supply = createSupply((_position, _length, signal) => new Promise(() => signals.push(signal)), {
    onBytes: vi.fn(),
    onHeld: vi.fn(),
  });
  supply.request({ id: 1, position: 0, length: 10 });
  supply.close();
  supply.request({ id: 2, position: 10, length: 10 });
  expect(signals.map(({ aborted }) => aborted)).toEqual([true]);
});
