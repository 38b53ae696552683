import {
  conversionIn,
  converterEntries,
  convertTyped,
  convertUnit,
  QUANTITIES,
  searchQuantities,
  searchUnits,
  UNITS,
} from '..';
import { casesOf, close, same } from '../../model/testing/cases';
import { FACTORS } from './factors';

const asked = (query: string) => {
  const conversion = conversionIn(query);
  return conversion && [conversion.value, conversion.from.id, conversion.to.id];
};

export const cases = casesOf({
  'all 200 units of the 15 quantities have their reference size'() {
    same([Object.keys(QUANTITIES).length, new Set(UNITS.map(({ id }) => id)).size], [15, 200]);
    for (const [base, sizes] of Object.entries(FACTORS)) {
      for (const [id, size] of sizes.split(' ').map((pair) => pair.split('='))) {
        close(convertUnit(1, id!, base) - convertUnit(0, id!, base), Number(size), 1e-12, id);
      }
    }
  },
  'temperatures convert exactly'() {
    same(convertUnit(100, 'celsius', 'fahrenheit'), 212);
    same(convertUnit(-40, 'celsius', 'fahrenheit'), -40);
    same(convertUnit(98.6, 'fahrenheit', 'celsius'), 37);
    same(Object.is(convertUnit(32, 'fahrenheit', 'celsius'), 0), true);
    same(convertUnit(-273.15, 'celsius', 'rankine'), 0);
    same(convertUnit(1e21, 'celsius', 'fahrenheit'), 1.8e21);
  },
  'decimals carry no float noise'() {
    same(convertUnit(1.1, 'm', 'cm'), 110);
    same(convertUnit(12, 'in', 'ft'), 1);
    same(convertUnit(0.3, 'bar', 'kpa'), 30);
    same(convertUnit(1, 'ton_ref', 'btu_h'), 12000);
    same(convertUnit(640, 'mesghal', 'man_tabriz'), 1);
    same(convertUnit(180, 'deg', 'rad'), Math.PI);
    same(Object.is(convertUnit(-0, 'm', 'cm'), 0), true);
  },
  'the far ends of the scale keep their digits'() {
    same(convertUnit(1.5e-200, 'm', 'nm'), 1.5e-191);
    close(convertUnit(1, 'ev', 'toe'), 1.602176634e-19 / 41868e6, 1e-15);
    close(convertUnit(1e200, 'ly', 'angstrom'), 9.4607304725808e225, 1e-15);
  },
  'typed temperatures stop at absolute zero, unless they are differences'() {
    const shown = (value: string, difference: boolean) => {
      const conversion = convertTyped(converterEntries({ value, from: 'celsius', difference }));
      return 'message' in conversion ? 'refused' : conversion.target.text;
    };
    same(
      [shown('۴۰-', false), shown('-300', false), shown('-300', true), shown('1e300', true)],
      ['−۴۰', 'refused', '−۵۴۰', 'refused'],
    );
  },
  'units are found by symbol, name and spoken name'() {
    const first = (query: string) => searchUnits(query)[0]?.id;
    same(['mW', 'MW', 'PSI', 'اينچ', 'سانتی گراد', 'كيلو وات', 'm2', 'تن'].map(first), [
      'milliwatt',
      'megawatt',
      'psi',
      'in',
      'celsius',
      'kw',
      'm2',
      'tonne',
    ]);
    same(searchUnits(' '), []);
    same(
      searchQuantities('تبدیل فشار').map(({ id }) => id),
      ['pressure'],
    );
  },
  'a question is read as a conversion'() {
    same(asked('۱۲ اینچ به سانت'), [12, 'in', 'cm']);
    same(asked('100psi to bar'), [100, 'psi', 'bar']);
    same(asked('3 in to mm'), [3, 'in', 'mm']);
    same(asked('-40 c to f'), [-40, 'celsius', 'fahrenheit']);
    same(asked('تبدیل هکتار به متر'), [1, 'ha', 'm2']);
    same(asked('هر مثقال طلا چند گرم است؟'), [1, 'mesghal_gold', 'g']);
    same(asked('۵ کیلوگرم به ثانیه'), undefined);
  },
});
