import { expect, test } from 'vitest';
import { hasHermes, packageFiles, runInHermes } from '../../dev/hermes';

// Hermes caps the size of a BigInt far lower than Node does.
test.runIf(hasHermes)('every tool gives a result in Hermes at its input limit', async () => {
  const files = await packageFiles('testing/heaviest.ts');
  const printed = await runInHermes(`
    import { findTool } from './packages/calculators/src';
    import { typeInto } from './packages/calculators/src/model/testing/typeInto';
    ${files.map((file, index) => `import { heaviest as heaviest${index} } from '${file}';`).join('\n')}
    const heaviest = Object.assign({}, ${files.map((_, index) => `heaviest${index}`).join()});
    print(JSON.stringify(Object.keys(heaviest).filter((id) => typeInto(findTool(id), heaviest[id]).kind !== 'result')));
  `);
  expect(files.length).toBeGreaterThan(0);
  expect(JSON.parse(printed)).toEqual([]);
});
