import { blamed, pasted, varied, warns } from '../../engineering/testing/vary';
import { close, same, type Case } from '../../model/testing/cases';
import { resultOf } from '../../model/testing/typeInto';
import { circulationPumpTool as pump } from '../circulationPumpTool';
import { heatLossTool as heat } from '../heatLossTool';
import { orificeTool as orifice } from '../orificeTool';
import { uValueTool } from '../uValueTool';

const handOverOf = (tool) => resultOf(tool).blocks.find((block) => block.kind === 'handOver')!;

export const cases: Case[] = [
  {
    name: 'the heat-loss tool takes its weather from the city, and hands its load to the pump',
    run() {
      const result = resultOf(heat);
      close(result.figure.value, 2487.5465902932206);
      close(result.value('بار کل به بی‌تی‌یو'), 9871.383735920785, 1e-6);
      same(result.value('تعداد پرهٔ رادیاتور'), 20);
      const { toolId, preset } = handOverOf(heat);
      same(toolId, pump.id);
      close(varied(pump, preset).figure.value, 9.317748672518183 * 0.02488);
    },
  },
  {
    name: 'the heat-loss tool knows what lies beyond a surface',
    run() {
      const fabric = (surface) =>
        varied(heat, { surfaces: [{ area: 10, ...surface }] }).value('اتلاف از جدارها');
      close(fabric({ construction: 'groundFloor' }), 0.8 * 10 * 12.5);
      close(fabric({ u: 2, beyond: 50, beyondUnit: 'fahrenheit' }), 200);
      close(fabric({ u: 1, uUnit: 'kcal' }), 1.163 * 250);
      same(varied(heat, { surfaces: [{ area: 90, u: 3, beyond: 30 }] }).figure.tone, 'bad');
      same(warns(heat, { surfaces: [['', 9, 'clayBlock']] }, 'تخمینی'), true);
      same(blamed(heat, { outside: 20 }), ['inside']);
      same(blamed(heat, { city: 'rasht', outside: '۹٫۱-', margin: 0 }), []);
    },
  },
  {
    name: 'a pasted table of surfaces keeps its names and its temperatures',
    run() {
      const surfaces = pasted(
        heat,
        'surfaces',
        'جدار\tمساحت\tU\tدمای مجاور\nدیوار راه‌پله\t15\t2.2\t8\nپنجره\t4\t5.8\t',
      );
      const result = varied(heat, { surfaces });
      close(result.value('اتلاف از جدارها'), 396 + 580);
      same(result.tables[0].rows[0][0], 'دیوار راه‌پله');
    },
  },
  {
    name: 'the U-value tool hands its wall to the heat-loss tool',
    run() {
      close(resultOf(uValueTool).figure.value, 1 / 1.72);
      same(
        [handOverOf(uValueTool).toolId, handOverOf(uValueTool).preset],
        [heat.id, { surfaces: [{ u: 0.581 }] }],
      );
    },
  },
  {
    name: 'the pump tool, for heating and for chilled water',
    run() {
      close(resultOf(pump).value('دبی به گالن در دقیقه'), 41.02481316960902, 1e-6);
      const chilled = resultOf(pump, {
        service: 'cooling',
        load: 302400,
        length: 70,
        friction: 3,
        equipmentHead: 9,
        efficiency: 70,
      });
      close(chilled.value('هد به فوت'), 50.196850393700785);
      close(chilled.value('توان محور'), 3593.637446711384);
      same(blamed(pump, { returnTemperature: 179.6, returnTemperatureUnit: 'fahrenheit' }), [
        'returnTemperature',
      ]);
      same(blamed(pump, { supplyTemperature: 121, efficiency: 0.5 }), ['supplyTemperature', 'efficiency']);
    },
  },
  {
    name: 'the orifice tool, for liquids and gases, both ways',
    run() {
      const liquid = { fluid: 'liquid', density: 998.2, viscosity: 1.002 };
      close(varied(orifice, liquid).figure.value, 8.650755062295872);
      close(varied(orifice, { ...liquid, find: 'bore', volumeFlow: 31.1988762014 }).figure.value, 50);
      const line = {
        pipeDiameter: 52.5,
        boreDiameter: 20,
        differentialPressure: 200,
        upstreamPressure: 7,
        taps: 'corner',
      };
      const gas = { fluid: 'vapour', density: 8.34, viscosity: 0.0183, isentropicExponent: 1.4 };
      close(resultOf(orifice, { ...line, ...gas }).figure.value, 0.11013571608014897);
      close(resultOf(orifice, { ...line, fluid: 'air' }).figure.value, 0.11013571608014897, 0.002);
    },
  },
  {
    name: 'the orifice tool names a broken limit, and refuses the impossible',
    run() {
      same(
        [76, 77].map((boreDiameter) => warns(orifice, { boreDiameter }, 'تا ۰٫۷۵')),
        [false, true],
      );
      same(blamed(orifice, { boreDiameter: 102.26 }), ['boreDiameter']);
      same(blamed(orifice, { fluid: 'air', upstreamPressure: 0.25 }), ['differentialPressure']);
      same(blamed(orifice, { find: 'bore', volumeFlow: 900 }), ['volumeFlow']);
    },
  },
];
