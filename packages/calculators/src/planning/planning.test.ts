import { test } from 'vitest';
import { cases } from './testing/planning.cases';

test.each(cases)('$name', ({ run }) => run());
