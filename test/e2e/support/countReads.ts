import { bytesIn, fileParts } from '@pargar/contract';
import type { Page } from '@playwright/test';

/** A running count of what the reader has been sent, before compression. */
export function countReads(page: Page) {
  const fetched = { requests: 0, bytes: 0 };
  page.on('response', (response) => {
    const parts = new URL(response.url()).searchParams.get('parts');
    if (!parts || !response.ok()) return;
    fetched.requests += 1;
    fetched.bytes += bytesIn(fileParts.parse(parts));
  });
  return fetched;
}
