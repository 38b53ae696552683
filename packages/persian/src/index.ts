export {
  JALALI_MONTHS,
  addDays,
  addJalaliMonths,
  daysBetween,
  endOfTehranDay,
  fromJalali,
  jalaliMonthLength,
  startOfTehranDay,
  tehranDay,
  toJalali,
  weekday,
  type IsoDay,
  type JalaliDate,
} from './calendar';
export * from './collation';
export * from './digits';
export * from './direction';
export * from './fields';
export { foldKey, foldText, stripInvisible } from './fold';
export * from './formatDate';
export * from './formatNumber';
export * from './money';
export { numberInWords } from './numberWords';
export * from './parseDate';
export * from './parseNumber';
export * from './phone';
export * from './places';
export * from './search';
export * from './skills';
