import type { OrderItem } from '@pargar/contract';
import type { ReactElement } from 'react';
import { DownloadButton } from '../downloads/DownloadButton';

/** Nothing, unless the server has given this user the file's address. */
export function GoodsDownload({
  goods,
}: {
  goods: Pick<OrderItem, 'productId' | 'title' | 'file' | 'fileUrl'>;
}): ReactElement | null {
  const { productId, title, file, fileUrl } = goods;
  if (!file || !fileUrl) return null;
  const facts = { fileName: file.name, fileMime: file.mime, fileBytes: file.bytes };
  return <DownloadButton item={{ ...facts, fileUrl, title, itemId: productId, itemType: 'product' }} />;
}
