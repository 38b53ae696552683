import { beforeAll, describe, expect, test } from 'vitest';
import { hasHermes, packageFiles, runInHermes } from '../../dev/hermes';

const files = await packageFiles('.cases.ts');

describe.runIf(hasHermes)('in Hermes', () => {
  let reports: { ran: number; failures: string[] }[];

  beforeAll(async () => {
    const printed = await runInHermes(`
      ${files.map((file, index) => `import { cases as cases${index} } from '${file}';`).join('\n')}
      const failuresOf = ({ name, run }) => {
        try {
          run();
          return [];
        } catch (error) {
          return name + ': ' + error.message;
        }
      };
      const all = [${files.map((_, index) => `cases${index}`).join()}];
      print(JSON.stringify(all.map((cases) => ({ ran: cases.length, failures: cases.flatMap(failuresOf) }))));
    `);
    reports = JSON.parse(printed);
  });

  test.each(files)('%s', (file) => {
    const { ran, failures } = reports[files.indexOf(file)]!;
    expect(ran).toBeGreaterThan(0);
    expect(failures).toEqual([]);
  });
});
