import { type Case, close, eachClose, same } from '../../model/testing/cases';
import { CONSTRUCTIONS, MATERIALS } from '../buildingFabric';
import { circulationPump } from '../circulationPump';
import { DESIGN_CITIES } from '../../engineering/designCities';
import { heatLoss, uValue } from '../heatLoss';
import { orificeBore, orificeFlow } from '../orifice';
import { waterAt } from '../water';
import { ORIFICE_FLOWS, orificeInput, ORIFICES_OUT_OF_RANGE } from './orificeFigures';

const sumOf = (rows, key) => rows.reduce((total, row) => total + row[key], 0);
const surfaces = (...rows) => rows.map(([u, area, beyond]) => ({ u, area, beyond }));

const HEATING = {
  load: 116300,
  supplyTemperature: 82,
  returnTemperature: 71,
  length: 40,
  friction: 2.5,
  fittings: 0.5,
  equipmentHead: 1.5,
  efficiency: 0.5,
};

function pumpFigures(changes) {
  const { water, flow, head, hydraulicPower, shaftPower } = circulationPump({ ...HEATING, ...changes })!;
  return [water.density, water.specificHeat, flow * 3600, head, hydraulicPower, shaftPower];
}

export const cases: Case[] = [
  {
    name: 'the mechanical tables keep their sums',
    run() {
      const water = Array.from({ length: 24 }, (_, row) => waterAt(5 + 5 * row));
      eachClose(
        ['density', 'specificHeat', 'viscosity'].map((key) => sumOf(water, key)),
        [23480.12, 100738.5, 0.0139257],
      );
      eachClose(
        ['altitude', 'winter99', 'winterDesign'].map((key) => sumOf(DESIGN_CITIES, key)),
        [50761, -165.2, -340],
      );
      eachClose([sumOf(CONSTRUCTIONS, 'u'), sumOf(MATERIALS, 'conductivity')], [48.4, 7.58]);
      same(new Set(DESIGN_CITIES.map(({ id }) => id)).size, 50);
    },
  },
  {
    name: 'heat loss of a room in Tehran and a house in Tabriz',
    run() {
      const room = { inside: 20, outside: -5, altitude: 1208, volume: 60, airChanges: 1, margin: 0.1 };
      eachClose(
        Object.values(heatLoss({ ...room, surfaces: surfaces([2.2, 23, -5], [5.8, 4, -5], [0.7, 20, -5]) })),
        [2195, 1.0378095452977019, 435.0151677372867, 2893.0166845110157],
      );
      const house = { inside: 21, outside: -13, altitude: 1359, volume: 280, airChanges: 0.75, margin: 0.1 };
      const fabric = surfaces([0.6, 70, -13], [2.9, 14, -13], [0.7, 100, -13], [2.2, 15, 8]);
      eachClose(
        Object.values(heatLoss({ ...house, surfaces: fabric })),
        [5617.4, 1.0188512476242424, 2032.8459709681422, 8415.270568064956],
      );
    },
  },
  {
    name: 'the U-value of layers',
    run: () =>
      close(
        uValue('wall', [
          { thickness: 0.35, conductivity: 1 },
          { thickness: 0.02, conductivity: 0.25 },
        ]),
        1 / 0.6,
      ),
  },
  {
    name: 'pumps for heating and for chilled water',
    run() {
      eachClose(
        pumpFigures({}),
        [974.015, 4193.85, 9.317748672518183, 4.5, 111.2518715716845, 222.503743143369],
      );
      const chilled = { load: 302400 * 1.163, supplyTemperature: 7, returnTemperature: 12, length: 70 };
      eachClose(
        pumpFigures({ ...chilled, friction: 3, equipmentHead: 9, efficiency: 0.7 }),
        [999.83, 4195.38, 60.3665742607618, 15.3, 2515.5462126979687, 3593.637446711384],
      );
      same(
        [circulationPump({ ...HEATING, returnTemperature: 82 }), waterAt(4.99), waterAt(120.01)],
        [undefined, undefined, undefined],
      );
    },
  },
  ...ORIFICE_FLOWS.map(([given, expected], index) => ({
    name: `orifice ${index + 1} agrees with fluids, and gives its bore back`,
    run() {
      const input = orificeInput(given);
      const flow = orificeFlow(input);
      const { massFlow, dischargeCoefficient, expansibility, reynolds, volumeFlow, permanentLoss } = flow;
      eachClose(
        [massFlow, dischargeCoefficient, expansibility, reynolds, volumeFlow, permanentLoss],
        expected,
        1e-8,
      );
      same(flow.violations, []);
      close(orificeBore(input, expected[0]), input.boreDiameter, 1e-8);
    },
  })),
  ...ORIFICES_OUT_OF_RANGE.map(([given, limit]) => ({
    name: `an orifice with ${given[0]} taps names its broken limit: ${limit}`,
    run: () => same(orificeFlow(orificeInput(given)).violations, [limit]),
  })),
];
