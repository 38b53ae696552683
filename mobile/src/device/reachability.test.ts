import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createReachability } from './reachability';

const fetch = vi.fn();

beforeEach(() => void vi.useFakeTimers().stubGlobal('fetch', fetch.mockReset()));
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

test('only a 204 from our own server counts as online, and it keeps asking until there is one', async () => {
  fetch
    .mockResolvedValueOnce({ status: 200 })
    .mockImplementationOnce((_, { signal }) => new Promise((_, reject) => (signal.onabort = reject)))
    .mockResolvedValue({ status: 204 });
  const verdicts: boolean[] = [];
  createReachability('https://pargar.test').subscribe((online) => verdicts.push(online));
  await vi.advanceTimersByTimeAsync(30_000);
  expect(verdicts).toEqual([false, false, true]);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set(['https://pargar.test/health']));
});

test('the late failure of an old connection does not overrule a newer success', async () => {
  fetch
    .mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 5_000)))
    .mockResolvedValue({ status: 204 });
  const verdicts: boolean[] = [];
  const network = createReachability('https://pargar.test');
  network.subscribe((online) => verdicts.push(online));
  network.recheck();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(verdicts).toEqual([true]);
});
