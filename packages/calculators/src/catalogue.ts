import type { FieldId } from '@pargar/persian';
import { accountingTools } from './accounting';
import { civilTools } from './civil';
import { converterTools } from './converter';
import { demographyTools } from './demography';
import { economicsTools } from './economics';
import { electricalTools } from './electrical';
import { mathsTools } from './maths';
import { mechanicalTools } from './mechanical';
import type { FormTool, GroupId, Tool } from './model';
import { planningTools } from './planning';

export interface ToolGroup {
  id: GroupId;
  title: string;
  summary: string;
  icon: string;
  tools: readonly Tool[];
}

const group = (
  id: GroupId,
  title: string,
  icon: string,
  tools: readonly Tool[],
  summary: string,
): ToolGroup => ({
  id,
  title,
  summary,
  icon,
  tools,
});

export const TOOL_GROUPS: readonly ToolGroup[] = [
  group('civil', 'عمران', 'business', civilTools, 'جدول اشتال، انتخاب مقطع، وزن آهن‌آلات'),
  group('converter', 'تبدیل واحد', 'swap-horizontal', converterTools, '۱۵ کمیت و ۲۰۰ واحد'),
  group('electrical', 'برق', 'flash', electricalTools, 'ترانس، کابل زمینی، ارت، ترانس جریان'),
  group('mechanical', 'مکانیک', 'cog', mechanicalTools, 'بار حرارتی، اوریفیس، پمپ سیرکولاتور'),
  group('maths', 'ریاضی', 'infinite', mathsTools, 'معادلهٔ درجهٔ دو و سه، دستگاه معادلات'),
  group('accounting', 'حسابداری', 'wallet', accountingTools, 'حقوق و دستمزد، عیدی، قسط و سود وام'),
  group('economics', 'اقتصاد مهندسی', 'trending-up', economicsTools, 'فاکتورها، ارزیابی سرمایه‌گذاری'),
  group('planning', 'شهرسازی', 'map', planningTools, 'سرانهٔ کاربری‌ها، وضعیت اشتغال'),
  group('demography', 'جمعیت‌شناسی', 'people', demographyTools, 'نرخ رشد، هرم سنی، نسبت جنسی'),
];

export const TOOLS: readonly Tool[] = TOOL_GROUPS.flatMap(({ tools }) => tools);
export const FORM_TOOLS: readonly FormTool[] = TOOLS.filter((tool) => tool.kind === 'form');

export const findTool = (id: string): Tool | undefined => TOOLS.find((tool) => tool.id === id);

/** A field's tools, those most particular to it first. */
export const toolsForField = (field: FieldId): Tool[] =>
  TOOLS.filter(({ serves }) => serves.includes(field)).sort(
    (a, b) => a.serves.indexOf(field) - b.serves.indexOf(field) || a.serves.length - b.serves.length,
  );

/** Every group, those that serve the field first. */
export function groupsForField(field: FieldId | null | undefined): ToolGroup[] {
  const own = (field ? toolsForField(field) : []).flatMap((tool) =>
    TOOL_GROUPS.filter(({ id }) => id === tool.group),
  );
  return [...new Set([...own, ...TOOL_GROUPS])];
}
