import { test } from 'vitest';
import { cases } from './testing/model.cases';

test.each(cases)('$name', ({ run }) => run());
