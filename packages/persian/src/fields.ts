/** The fields of study and work that link the category trees, the tool groups and a member's own field. */
export const FIELDS = [
  { id: 'electrical', name: 'برق' },
  { id: 'mechanical', name: 'مکانیک و هوافضا' },
  { id: 'civil', name: 'عمران و نقشه‌برداری' },
  { id: 'architecture', name: 'معماری و شهرسازی' },
  { id: 'software', name: 'نرم‌افزار و داده' },
  { id: 'it', name: 'شبکه و زیرساخت' },
  { id: 'industrial', name: 'صنایع' },
  { id: 'chemical', name: 'شیمی، نفت و پلیمر' },
  { id: 'materials', name: 'مواد و معدن' },
  { id: 'hse', name: 'ایمنی، محیط زیست و انرژی' },
  { id: 'biomedical', name: 'مهندسی پزشکی' },
  { id: 'agrifood', name: 'کشاورزی، غذا و نساجی' },
  { id: 'design', name: 'طراحی و نقشه‌کشی' },
  { id: 'technician', name: 'کارهای فنی' },
  { id: 'related', name: 'کارهای وابسته' },
] as const;

export type FieldId = (typeof FIELDS)[number]['id'];

export const FIELD_IDS: readonly FieldId[] = FIELDS.map(({ id }) => id);

export function fieldName(id: FieldId): string {
  return FIELDS.find((field) => field.id === id)?.name ?? id;
}

/** Its first part, for where there is little room: «عمران». */
export const shortFieldName = (id: FieldId): string => fieldName(id).replace(/(،| و ).*/, '');
