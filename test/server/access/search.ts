import { searchRoutes } from '@pargar/contract';
import { everyone, expectAccess } from '../support/access';

export const expectations = [expectAccess(searchRoutes.search, everyone, () => ({ query: { q: 'جزوه' } }))];
