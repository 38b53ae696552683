import { close, same, type Case } from '../../model/testing/cases';
import { resultOf } from '../../model/testing/typeInto';
import { blamed, varied, warns } from '../../engineering/testing/vary';
import { buriedCableTool as cable } from '../buriedCableTool';
import { cableWeightTool } from '../cableWeightTool';
import { currentTransformerTool as ct } from '../currentTransformerTool';
import { earthConductorTool as earth } from '../earthConductorTool';
import { transformerTool as transformer } from '../transformerTool';

export const cases: Case[] = [
  {
    name: 'the transformer tool in its three modes',
    run() {
      close(resultOf(transformer, { current: '۸۰۰' }).figure.value, 554.2562584220407);
      close(resultOf(transformer, { supply: 'single', current: 100 }).figure.value, 23);
      close(resultOf(transformer).value('درصد بارگذاری'), 76.08578215423198);
      close(
        resultOf(transformer, { mode: 'rating', rating: 630 }).value('جریان اتصال کوتاه'),
        15.1554445662277,
      );
      same(resultOf(transformer, { mode: 'load', power: 453.6, city: 'rasht' }).figure.value, 630);
      same(
        [varied(transformer, { power: 5000 }).figure.tone, warns(transformer, { power: 5000 }, '۲۵۰۰')],
        ['bad', true],
      );
      same(
        [3000, 3001].map((altitude) => warns(transformer, { altitude }, '۳۰۰۰')),
        [false, true],
      );
      same(
        [50, 51].map((ambient) => warns(transformer, { ambient }, '۵۰ درجه')),
        [false, true],
      );
    },
  },
  {
    name: 'the cable tool names the check that decided',
    run() {
      const verdict = (changes) => {
        const { value, note } = varied(cable, changes).figure;
        return `${value} ${note?.split(': ')[1]}`;
      };
      same(verdict({}), '70 جریان مجاز');
      same(verdict({ length: '۰/۲', lengthUnit: 'km' }), '95 افت ولتاژ');
      same(verdict({ faultCurrent: 25 }), '120 اتصال کوتاه');
      same(resultOf(cable, { loadAs: 'current', current: 5, length: 5, metal: 'Al' }).figure.value, 16);
      same(varied(cable, { power: 600 }).figure.tone, 'bad');
    },
  },
  {
    name: 'the cable tool puts each refusal on its field',
    run() {
      same(blamed(cable, { breaker: 125 }), ['breaker']);
      same(blamed(cable, { groundTemperature: 61 }), ['groundTemperature']);
      same(blamed(cable, { groundTemperature: 61, insulation: 'XLPE' }), []);
      same(blamed(cable, { circuits: 20, parallel: 2 }), ['circuits']);
      same(blamed(cable, { soilResistivity: 100 }), ['soilResistivity']);
      same(blamed(cable, { faultTime: '' }), ['faultTime']);
      same(blamed(cable, { voltage: 20000, powerFactor: 85 }), ['powerFactor', 'voltage']);
    },
  },
  {
    name: 'the earthing tool',
    run() {
      same(resultOf(earth).figure.value, 25);
      same(resultOf(earth, { phaseSize: 1.5, arrangement: 'separate' }).figure.value, 4);
      close(
        resultOf(earth, { phaseSize: 120, phaseMetal: 'Al', insulation: 'XLPE' }).value('روش جدول'),
        (60 * 94) / 143,
      );
      same(
        [5, 5.1].map((faultTime) => warns(earth, { faultTime }, '۵ ثانیه')),
        [false, true],
      );
      same(resultOf(earth, { phaseSize: 1500 }).figure.tone, 'bad');
    },
  },
  {
    name: 'the CT tool warns of a light burden, a heavy one and saturation',
    run() {
      same(resultOf(ct).figure.value, '۴۰۰ / ۵ A');
      same(
        [28, 30].map((installedBurden) => warns(ct, { installedBurden }, '۲۵٪')),
        [false, true],
      );
      same(
        [61, 62].map((leadLength) => warns(ct, { leadLength }, '۳۰ ولت')),
        [false, true],
      );
      const relay = {
        use: 'protection',
        loadCurrent: 160,
        secondary: '1',
        leadLength: 50,
        deviceBurden: 0.5,
      };
      same(varied(ct, { ...relay, windingResistance: 2, faultCurrent: 25 }).figure.tone, 'bad');
      same(warns(ct, { ...relay, faultCurrent: 12.5 }, 'کنترل نشد'), true);
      close(
        varied(ct, { ...relay, windingResistance: 2, faultCurrent: 12.5 }).value('ضریب حد دقت لازم'),
        62.5,
      );
      same(
        [14.1, 14.2].map((faultCurrent) =>
          warns(ct, { ...relay, windingResistance: 2, faultCurrent }, 'اشباع'),
        ),
        [false, true],
      );
    },
  },
  {
    name: 'the cable weight tool works both ways',
    run() {
      close(resultOf(cableWeightTool).figure.value, 544.5125);
      close(varied(cableWeightTool, { find: 'area', weight: 544.5125 }).figure.value, 70);
      same(blamed(cableWeightTool, { find: 'area', weight: 1 }), ['neutral']);
    },
  },
];
