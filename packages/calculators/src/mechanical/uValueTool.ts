import { unitChoices } from '../converter';
import { defineTool, f, field, type Block } from '../model';
import { ESTIMATE_NOTICE, info, present } from '../model/notes';
import { MATERIALS, U_UNITS, type Material } from './buildingFabric';
import { INSIDE_RESISTANCES, OUTSIDE_RESISTANCE, uValue } from './heatLoss';

const materialById = (id?: string): Material | undefined => MATERIALS.find((material) => material.id === id);

export const uValueTool = defineTool({
  id: 'u-value',
  group: 'mechanical',
  title: 'ضریب انتقال حرارت جدار',
  summary: 'دیوار، سقف یا کف، از روی لایه‌ها',
  keywords: ['ضریب U', 'مقاومت حرارتی', 'عایق', 'دیوار چندلایه', 'u value'],
  icon: 'layers',
  serves: ['mechanical', 'architecture', 'hse'],
  subject: 'انتقال حرارت',
  fields: {
    element: field.choice({
      label: 'نوع جدار',
      options: [
        { value: 'wall', label: 'دیوار' },
        { value: 'roof', label: 'سقف' },
        { value: 'floor', label: 'کف' },
      ],
    }),
    layers: field.list({
      label: 'لایه‌ها',
      rowName: 'لایه',
      maxRows: 15,
      columns: {
        material: field.choice({
          label: 'مصالح',
          optional: true,
          options: MATERIALS.map(({ id, name, estimated }) => ({
            value: id,
            label: name,
            hint: estimated ? 'ضریب تخمینی' : undefined,
          })),
          fills: (id: string) => ({ conductivity: materialById(id)?.conductivity }),
        }),
        thickness: field.number({
          label: 'ضخامت',
          units: unitChoices('m', ['cm', 'mm', 'm', 'in']),
          max: 3,
          half: true,
        }),
        conductivity: field.number({ label: 'ضریب هدایت', unit: 'W/m·K', min: 0.001, max: 500, half: true }),
      },
      headings: { material: ['جنس', 'لایه'], thickness: ['thickness'], conductivity: ['λ', 'k', 'lambda'] },
    }),
  },
  example: {
    layers: [
      ['brick', 22],
      ['polystyrene', 5],
      ['gypsum', 2],
    ],
  },
  method: {
    text: [
      'مقاومت هر لایه، ضخامتش تقسیم بر ضریب هدایت است. ضریب انتقال حرارت، وارونِ جمع مقاومت لایه‌ها و دو لایهٔ هوای سطحی است.',
    ],
    formulas: [f`U = 1 / (Rsi + Σ d/λ + Rse)`],
    limits: [
      'برای جدار تخت با لایه‌های یکنواخت که رو به هوای بیرون است؛ بدون پل حرارتی و لایهٔ هوا.',
      'ضریب‌های هدایت و مقاومت سطحی سقف و کف مقدارهای نمونه‌اند، نه عددهای مبحث ۱۹.',
    ],
    source: 'مقاومت سطحی دیوار به روش ISO 6946',
  },
  calculate({ element, layers }) {
    const u = uValue(element, layers);
    const resistances = layers.map(({ thickness, conductivity }) => thickness / conductivity);
    const estimated = layers.some((layer) => {
      const material = materialById(layer.material);
      return material?.estimated && material.conductivity === layer.conductivity;
    });
    const terms = [INSIDE_RESISTANCES[element], ...resistances, OUTSIDE_RESISTANCE].map((each) => f`${each}`);
    return present<Block>(
      { kind: 'figure', label: 'ضریب انتقال حرارت', value: u, unit: 'W/m²·K', digits: 3 },
      estimated && info('ضریب هدایت برخی لایه‌ها تخمینی است. اگر عدد سازنده را دارید، جایگزین کنید.'),
      {
        kind: 'rows',
        rows: [
          { label: 'مقاومت حرارتی کل', value: 1 / u, unit: 'm²·K/W', digits: 3 },
          ...U_UNITS.slice(1).map(({ id, label, factor }) => ({
            label: id === 'kcal' ? 'ضریب به کیلوکالری' : 'ضریب به بی‌تی‌یو',
            value: u / factor,
            unit: label,
            digits: 3,
          })),
        ],
      },
      {
        kind: 'steps',
        steps: [
          ...layers.map(({ material, thickness, conductivity }, index) => ({
            text: `مقاومت ${materialById(material)?.name ?? f`لایهٔ ${index + 1}`}`,
            formula: f`d / λ = ${thickness} / ${conductivity} = ${thickness / conductivity}`,
          })),
          {
            text: 'جمع مقاومت‌ها، با هوای سطحی داخل و خارج',
            formula: f`R = ${terms.join(' + ')} = ${1 / u}\nU = 1 / R = ${u} W/m²·K`,
          },
        ],
      },
      {
        kind: 'handOver',
        label: 'محاسبهٔ بار حرارتی با این جدار',
        toolId: 'heat-loss',
        preset: { surfaces: [{ u: Number(u.toPrecision(3)) }] },
      },
      ESTIMATE_NOTICE,
    );
  },
});
