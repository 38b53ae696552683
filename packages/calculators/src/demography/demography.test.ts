import { test } from 'vitest';
import { cases } from './testing/demography.cases';

test.each(cases)('$name', ({ run }) => run());
