import { searchRoutes } from '@pargar/contract';
import { everyone, expectAccess } from '../support/access';

const query = { q: 'جزوه' };

export const expectations = [
  expectAccess(searchRoutes.search, everyone, () => ({ query })),
  expectAccess(searchRoutes.section, everyone, () => ({ params: { section: 'material' }, query })),
];
