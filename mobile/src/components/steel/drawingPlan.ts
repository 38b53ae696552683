import { flangeGauge, flangeSlope, type SteelSection } from '@pargar/calculators';
import { formatNumber } from '@pargar/persian';
import type { Placement } from './SectionShape';

/** Centred on its point, because an Svg text's start and end differ between a phone and a browser. */
interface DrawingLabel {
  text: string;
  x: number;
  y: number;
  upright?: boolean;
}

export interface DrawingPlan {
  height: number;
  placement: Placement;
  /** Path data. */
  dimensions: string;
  axes: string;
  labels: DrawingLabel[];
}

const TALLEST = 200;
const MARGIN = { top: 30, bottom: 44, heightSide: 42, labelSide: 92 };
const GAP = 18;
const TICK = 4;
const LABEL_WIDTH = 68;

const measure = (symbol: string, value: number): string =>
  `${symbol} = ${formatNumber(value, { grouping: false })}`;

/** Lays out a section to scale, with its dimension lines, in a drawing `width` points wide. */
export function planDrawing(section: SteelSection, width: number): DrawingPlan {
  const { h, b, tw, tf, r1, ey } = section;
  const room = width - MARGIN.heightSide - MARGIN.labelSide;
  const scale = Math.min(TALLEST / h, room / b);
  const x = MARGIN.heightSide + (room - b * scale) / 2;
  const y = MARGIN.top + (TALLEST - h * scale) / 2;
  const across = (mm: number): number => x + mm * scale;
  const down = (mm: number): number => y + mm * scale;

  const centroid = across(ey === undefined ? b / 2 : ey * 10);
  const webFace = ey === undefined ? (b + tw) / 2 : tw;
  const gauge = b - flangeGauge(section);
  const rootThickness = tf + flangeSlope(section) * (gauge - webFace);
  const filletDepth = r1 * (1 - Math.SQRT1_2);
  const [tip, foot] = [across(b), down(h)];
  const leaderEnd = tip + GAP;
  const beside = (text: string, at: number): DrawingLabel => ({
    text,
    x: leaderEnd + LABEL_WIDTH / 2,
    y: at,
  });
  const [flangeLine, webLine, filletLine] = [y - 12, down(0.3 * h), down(0.68 * h)];

  return {
    height: MARGIN.top + TALLEST + MARGIN.bottom,
    placement: { x, y, scale },
    dimensions: [
      `M${x - GAP} ${y}V${foot}M${x - TICK} ${y}h${-GAP}M${x - TICK} ${foot}h${-GAP}`,
      `M${x} ${foot + GAP}H${tip}M${x} ${foot + TICK}v${GAP}M${tip} ${foot + TICK}v${GAP}`,
      `M${across(gauge)} ${down(tf)}V${flangeLine}H${leaderEnd}`,
      `M${across(webFace - tw)} ${webLine}H${leaderEnd}`,
      `M${across(webFace + filletDepth)} ${down(h - rootThickness - filletDepth)}L${across((b + gauge) / 2)} ${filletLine}H${leaderEnd}`,
    ].join(''),
    axes: `M${x - 10} ${down(h / 2)}H${leaderEnd}M${centroid} ${y - 12}V${foot + 10}`,
    labels: [
      { text: measure('h', h), x: x - GAP - 12, y: down(h / 2), upright: true },
      { text: measure('b', b), x: across(b / 2), y: foot + GAP + 14 },
      beside(measure('tf', tf), flangeLine),
      beside(measure('tw', tw), webLine),
      beside(measure('r', r1), filletLine),
      { text: 'x', x: leaderEnd + 10, y: down(h / 2) },
      { text: 'y', x: centroid, y: y - 23 },
    ],
  };
}
