import { pasted } from '../../engineering/testing/vary';
import { check, close, same, type Case } from '../../model/testing/cases';
import { errorsOf, resultOf } from '../../model/testing/typeInto';
import { barWeightTool } from '../barWeightTool';
import { lightestSectionTool } from '../lightestSectionTool';

export const cases: Case[] = [
  {
    name: 'the lightest-section tool takes other units, and says when a family runs out',
    run() {
      same(resultOf(lightestSectionTool).figure.value, 'IPE 240');
      same(resultOf(lightestSectionTool, { Wx: '۱۹۴٬۳۰۰', WxUnit: 'mm' }).figure.value, 'IPE 200');
      const past = resultOf(lightestSectionTool, { Wx: 5000 });
      same([past.figure.tone, past.tables[0].rows[0][0]], ['bad', 'IPBl 650']);
      same(resultOf(lightestSectionTool, { family: 'any', Wx: 15000 }).tables, []);
      same(Object.keys(errorsOf(lightestSectionTool, {})), ['Wx']);
    },
  },
  {
    name: 'the weight tool prices a list, and points at a name that it cannot read',
    run() {
      const result = resultOf(barWeightTool, { ...barWeightTool.example, price: '۶۵۰۰۰' });
      close(result.figure.value, 6738);
      same(result.value('هزینهٔ آهن'), 4_379_700_000n);
      same(
        Object.keys(
          errorsOf(barWeightTool, {
            bars: [
              ['IPE 180', 12, 1],
              ['نبشی ۵', 6, 1],
            ],
          }),
        ),
        ['bars.1.section'],
      );
      check(
        errorsOf(barWeightTool, { bars: [['هاش ۱۰۰', 12, 1]] })['bars.0.section'].includes('IPB 1000'),
        'offers both',
      );
    },
  },
  {
    name: 'a pasted cutting list may give lengths in millimetres, in any column',
    run() {
      const bars = pasted(
        barWeightTool,
        'bars',
        'لیست آهن\n\nردیف\tپروفیل\tتعداد\tطول (mm)\n1\tIPE180\t20\t12000\n2\tناودانی ۱۰\t35\t6000',
      );
      close(resultOf(barWeightTool, { bars }).figure.value, 6738);
    },
  },
];
