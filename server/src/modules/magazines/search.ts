import { formatDate } from '@pargar/persian';
import { mediaUrl } from '../media/service';
import { defineSearch } from '../search/service';

export const magazineSearch = defineSearch({
  section: 'magazine',
  table: 'magazines',
  keys: ['date', 'seq'],
  visible: (ctx) =>
    ctx.db.selectFrom('magazines').select(['id', 'title', 'date', 'description', 'coverId', 'fileId']),
  describe: (_ctx, row) => {
    const month = [formatDate(row.date, 'monthYear')];
    const imageUrl = mediaUrl(row.coverId ?? row.fileId, 'thumb');
    return { title: row.title, keywords: month, body: row.description, facts: month, imageUrl };
  },
});
