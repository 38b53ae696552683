import { waterAt, type Water } from './water';

export const GRAVITY = 9.80665;

export interface WaterLoop {
  /** W */
  load: number;
  /** °C */
  supplyTemperature: number;
  returnTemperature: number;
  /** One way to the farthest unit, m. */
  length: number;
  /** Metres of head per 100 m of pipe. */
  friction: number;
  /** The fittings' share of the pipe's loss: 0.5 is 50 %. */
  fittings: number;
  /** Boiler, coil and valves, m. */
  equipmentHead: number;
  efficiency: number;
}

export interface PumpDuty {
  meanTemperature: number;
  water: Water;
  /** m³/s */
  flow: number;
  /** m */
  head: number;
  /** W */
  hydraulicPower: number;
  shaftPower: number;
}

/**
 * q = Q/(ρ·cp·ΔT) and H = 2·L·(1 + fittings)·f/100 + H_equipment. A closed loop adds nothing for the
 * building's height. Gives nothing for equal temperatures, or a mean temperature outside the water table.
 */
export function circulationPump(loop: WaterLoop): PumpDuty | undefined {
  const meanTemperature = (loop.supplyTemperature + loop.returnTemperature) / 2;
  const difference = Math.abs(loop.supplyTemperature - loop.returnTemperature);
  const water = waterAt(meanTemperature);
  // 80 °C and 176 °F differ only by rounding.
  if (!water || difference < 1e-9) return undefined;
  const flow = loop.load / (water.density * water.specificHeat * difference);
  const pipeHead = (2 * loop.length * (1 + loop.fittings) * loop.friction) / 100;
  const head = pipeHead + loop.equipmentHead;
  const hydraulicPower = water.density * GRAVITY * flow * head;
  return {
    meanTemperature,
    water,
    flow,
    head,
    hydraulicPower,
    shaftPower: hydraulicPower / loop.efficiency,
  };
}
