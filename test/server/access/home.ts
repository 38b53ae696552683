import { homeRoutes } from '@pargar/contract';
import { everyone, expectAccess } from '../support/access';

export const expectations = [expectAccess(homeRoutes.get, everyone)];
