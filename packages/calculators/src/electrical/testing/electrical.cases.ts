import { nextStandard } from '../../engineering/limits';
import { sum } from '../../maths/ratio';
import { type Case, check, close, eachClose, same } from '../../model/testing/cases';
import { sizeBuriedCable, type CableRun } from '../buriedCable';
import { AMPACITIES, GROUND_TEMPERATURE_FACTORS, GROUPING_FACTORS, SOIL_FACTORS } from '../cableTables';
import { conductorArea, conductorWeight } from '../cableWeight';
import { adiabaticArea, faultFactor, RESISTANCES } from '../conductors';
import { CT_PRIMARIES, effectiveLimitFactor, selectCurrentTransformer } from '../currentTransformer';
import { sizeEarthConductor } from '../earthConductor';
import { apparentPower, lineCurrent } from '../power';
import { sizeTransformer, TRANSFORMER_RATINGS, transformerCurrents } from '../transformer';

const factorSum = (table) =>
  sum(
    Object.values(table)
      .flat()
      .map((row) => row[1]),
  );

export const FEEDER: CableRun = {
  phases: 3,
  voltage: 400,
  current: lineCurrent(3, 400, 75 / 0.85),
  powerFactor: 0.85,
  length: 120,
  metal: 'Cu',
  insulation: 'PVC',
  method: 'D2',
  groundTemperature: 30,
  soilResistivity: 2.5,
  circuits: 2,
  clearance: '0.25m',
  parallel: 1,
  allowedDrop: 3,
};

function cable(changes) {
  const sizing = sizeBuriedCable({ ...FEEDER, ...changes });
  check(sizing.kind === 'sized', 'inside the tables');
  return sizing;
}

const COPPER_CORE = { metal: 'Cu', insulation: 'PVC', arrangement: 'core' } as const;
const earth = (phaseSize, conductor = {}, rest = {}) =>
  sizeEarthConductor({
    phaseSize,
    phaseMetal: 'Cu',
    phaseInsulation: 'PVC',
    conductor: { ...COPPER_CORE, ...conductor },
    mechanicallyProtected: true,
    ...rest,
  });

export const cases: Case[] = [
  {
    name: 'the electrical tables keep their sums',
    run() {
      const cells = Object.values(AMPACITIES)
        .flatMap((byInsulation) => Object.values(byInsulation).flat())
        .flatMap((row) => row.slice(1));
      const ks = (arrangement, insulation, size) =>
        sum(['Cu', 'Al', 'steel'].map((metal) => faultFactor({ metal, insulation, arrangement }, size)));
      eachClose([cells.length, sum(cells)], [216, 36244]);
      eachClose([factorSum(GROUND_TEMPERATURE_FACTORS), factorSum(SOIL_FACTORS)], [20.57, 17.07]);
      close(factorSum(GROUPING_FACTORS.D1) + factorSum(GROUPING_FACTORS.D2), 97.22);
      eachClose([sum(Object.values(RESISTANCES.Cu)), sum(Object.values(RESISTANCES.Al))], [32.7906, 6.23]);
      eachClose([sum(CT_PRIMARIES), sum(TRANSFORMER_RATINGS)], [40943.5, 11780]);
      const insulated = ['core', 'separate'].map(
        (how) => ks(how, 'PVC', 300) + ks(how, 'PVC', 400) + ks(how, 'XLPE', 1),
      );
      same(
        sum(insulated) + sum(['bare', 'bareRestricted', 'bareFireRisk'].map((how) => ks(how, 'PVC', 1))),
        2682,
      );
    },
  },
  {
    name: 'a transformer from voltage and current',
    run() {
      close(apparentPower(3, 400, 800), 554.2562584220407);
      close(apparentPower(1, 230, 100), 23);
      const roundTrip = apparentPower(3, 400, lineCurrent(3, 400, 630));
      same(
        [554.26, roundTrip, 630.001, 2500, 2501].map((kVA) => nextStandard(TRANSFORMER_RATINGS, kVA)),
        [630, 630, 800, 2500, undefined],
      );
    },
  },
  {
    name: 'a transformer from its load, derated',
    run() {
      const load = {
        power: 500,
        powerFactor: 0.9,
        demandFactor: 0.8,
        reserve: 0.25,
        altitude: 1600,
        ambient: 45,
        cooling: 'oil',
      } as const;
      const sizing = sizeTransformer(load);
      eachClose(
        [sizing.load, sizing.altitudeFactor, sizing.ambientFactor],
        [444.44444444444446, 0.976, 0.95],
      );
      eachClose(
        [sizing.required, sizing.chosen?.rating, sizing.chosen?.loading],
        [599.1755344645768, 630, 0.7608578215423198],
      );
      const currents = transformerCurrents({
        phases: 3,
        rating: 630,
        primaryVoltage: 20000,
        secondaryVoltage: 400,
        impedance: 6,
      });
      eachClose(Object.values(currents), [18.186533479473212, 909.3266739736606, 15155.4445662277]);
      close(sizeTransformer({ ...load, cooling: 'dry' }).altitudeFactor, 0.982);
      close(sizeTransformer({ ...load, altitude: -12, ambient: 10 }).required, (400 / 0.9) * 1.25);
    },
  },
  {
    name: 'a buried copper feeder, decided by its current',
    run() {
      const { temperature, soil, grouping, smallest, chosen, decidedBy } = cable({
        fault: { current: 10000, seconds: 0.2 },
      });
      eachClose([FEEDER.current, temperature[1], soil[1], grouping[1]], [127.35667702712334, 0.89, 1, 0.9]);
      same([smallest, chosen?.size, decidedBy], [{ current: 70, drop: 50, fault: 50 }, 70, ['current']]);
      eachClose([chosen?.tabulated, chosen?.ampacity, chosen?.resistance], [162, 129.762, 0.320662]);
      eachClose([chosen?.drop, chosen?.dropPercent], [8.330434809125585, 2.082608702281396]);
    },
  },
  {
    name: 'a single-phase aluminium cable between table rows, decided by its drop',
    run() {
      const load = { phases: 1, voltage: 230, current: lineCurrent(1, 230, 7 / 0.9), powerFactor: 0.9 };
      const trench = { method: 'D1', groundTemperature: 27, soilResistivity: 1.2, circuits: 1, length: 150 };
      const { temperature, soil, grouping, smallest, chosen, decidedBy } = cable({
        ...load,
        ...trench,
        metal: 'Al',
        insulation: 'XLPE',
        allowedDrop: 5,
      });
      eachClose([load.current, temperature[1], soil[1], grouping[1]], [33.81642512077295, 0.93, 1.1, 1]);
      same([smallest.current, smallest.drop, chosen?.size, decidedBy], [16, 35, 35, ['drop']]);
      eachClose([chosen?.tabulated, chosen?.ampacity, chosen?.resistance], [108, 110.484, 1.1128628]);
      eachClose([chosen?.drop, chosen?.dropPercent], [10.514686928751127, 4.57160301250049]);
    },
  },
  {
    name: 'cable checks on both sides of their thresholds',
    run() {
      same(
        [129.762, 129.77].map((current) => cable({ current }).chosen?.size),
        [70, 95],
      );
      same(
        [2.0827, 2.0826].map((allowedDrop) => cable({ allowedDrop }).chosen?.size),
        [70, 95],
      );
      same(
        [8050, 8051].map((current) => cable({ fault: { current, seconds: 1 } }).chosen?.size),
        [70, 95],
      );
      same(cable({ breaker: 160 }).chosen?.size, 120);
      same(
        [-5, 30, 30.1].map((groundTemperature) => cable({ groundTemperature }).temperature[0]),
        [10, 30, 35],
      );
      same(cable({ circuits: 10 }).grouping, [12, 0.59]);
    },
  },
  {
    name: 'parallel cables share the current and each counts as a circuit',
    run() {
      const { grouping, chosen } = cable({ current: 2 * FEEDER.current, parallel: 2, circuits: 1 });
      eachClose([grouping[0], chosen?.size, chosen?.drop], [2, 70, 8.330434809125585]);
    },
  },
  {
    name: 'past the end of a cable table there is no size',
    run() {
      same(
        [cable({ current: 900, length: 1 }).chosen, cable({ current: 900, length: 1 }).decidedBy],
        [undefined, ['current']],
      );
      const past = { groundTemperature: 60.1, soilResistivity: 3.1, circuits: 21, clearance: 'oneDiameter' };
      for (const [input, value] of Object.entries(past)) {
        same(sizeBuriedCable({ ...FEEDER, method: 'D1', [input]: value }), { kind: 'outsideTables', input });
      }
    },
  },
  {
    name: 'an earthing conductor takes the larger of the two methods',
    run() {
      const first = earth(95, { arrangement: 'separate' }, { fault: { current: 10000, seconds: 0.4 } });
      eachClose([first.tableArea, first.adiabatic?.area, first.size], [47.5, 44.227659582774535, 50]);
      const second = earth(35, {}, { fault: { current: 6000, seconds: 0.2 } });
      eachClose([second.tableArea, second.adiabatic?.area, second.size], [16, 23.332883243476065, 25]);
      same([first.decidedBy, second.decidedBy], ['table', 'adiabatic']);
    },
  },
  {
    name: 'the earthing rule, its mechanical minima and other metals',
    run() {
      same(
        [1.5, 16, 25, 35, 50, 150, 1300].map((size) => earth(size).size),
        [1.5, 16, 16, 16, 25, 95, undefined],
      );
      same(earth(1.5, { arrangement: 'separate' }).size, 2.5);
      same(earth(1.5, { arrangement: 'bare' }, { mechanicallyProtected: false }).size, 4);
      same(earth(1.5, { arrangement: 'separate', metal: 'Al' }).size, 16);
      close(earth(50, { arrangement: 'bare', metal: 'steel' }).tableArea, (25 * 115) / 58);
      same(
        [34500, 34501].map((current) => adiabaticArea(COPPER_CORE, { current, seconds: 1 }).k),
        [115, 103],
      );
    },
  },
  {
    name: 'current transformers for metering and for protection',
    run() {
      const circuit = {
        loadCurrent: 320,
        margin: 1.2,
        secondary: 5,
        leadLength: 10,
        leadSize: 2.5,
        deviceBurden: 2.5,
      };
      eachClose(Object.values(selectCurrentTransformer(circuit)), [384, 400, 4, 0.18, 7, 10]);
      const relay = selectCurrentTransformer({
        ...circuit,
        loadCurrent: 160,
        secondary: 1,
        leadLength: 50,
        deviceBurden: 0.5,
      });
      eachClose(Object.values(relay), [192, 200, 0.8, 0.9, 1.4]);
      close(
        effectiveLimitFactor(
          { limitFactor: 20, ratedBurden: 10, windingResistance: 2, secondary: 1 },
          relay.burden,
        ),
        70.58823529411765,
      );
      const past = selectCurrentTransformer({ ...circuit, loadCurrent: 6251, leadLength: 62 });
      same([past.primary, past.ratedBurden], [undefined, undefined]);
    },
  },
  {
    name: 'conductor area to weight and back',
    run() {
      eachClose(Object.values(conductorWeight('Cu', 245, 250)), [2178.05, 544.5125, 0.4591262826840522]);
      eachClose(Object.values(conductorWeight('Al', 480, 500)), [1296, 648, 0.7716049382716049]);
      close(conductorArea('Cu', 544.5125, 250), 245);
    },
  },
];
