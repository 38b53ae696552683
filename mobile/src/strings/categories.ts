export const categoryStrings = {
  title: 'دسته‌بندی',
  browse: 'دسته‌ها',
  all: 'همه',
  allCategories: 'همهٔ دسته‌ها',
  allOf: (name: string): string => `همهٔ ${name}`,
  generalOf: (name: string): string => `${name} (کلی)`,
  ownField: 'رشتهٔ شما',
  search: 'جست‌وجوی دسته',
};
