import type { AgeGroup } from './ageStructure';

/** The licence of these tables asks for this credit wherever they are shown. */
export const CENSUS_CREDIT =
  'داده‌های سرشماری: مرکز آمار ایران و بخش آمار سازمان ملل، گردآوری Roham Hosseini در Iran in Data (iranindata.org) با پروانهٔ CC BY 4.0 (creativecommons.org/licenses/by/4.0). ردیف‌های کل کشور جدا و دوباره گروه‌بندی شده‌اند.';

/** Iran's population at each census, by Solar Hijri year. */
export const CENSUS_TOTALS: readonly { year: number; population: number }[] = [
  { year: 1335, population: 18_954_704 },
  { year: 1345, population: 25_788_722 },
  { year: 1355, population: 33_708_744 },
  { year: 1365, population: 49_445_010 },
  { year: 1370, population: 55_837_163 },
  { year: 1375, population: 60_055_488 },
  { year: 1385, population: 70_495_782 },
  { year: 1390, population: 75_149_669 },
  { year: 1395, population: 79_926_270 },
];

/** Five-year groups up to 100 and over. */
export const CENSUS_1395: readonly AgeGroup[] = [
  { males: 3_649_800, females: 3_443_204 },
  { males: 3_286_030, females: 3_125_247 },
  { males: 2_911_423, females: 2_776_961 },
  { males: 2_785_688, females: 2_673_309 },
  { males: 3_236_975, females: 3_155_904 },
  { males: 4_143_445, females: 4_057_688 },
  { males: 4_340_448, females: 4_260_465 },
  { males: 3_572_403, females: 3_465_195 },
  { males: 2_813_890, females: 2_704_417 },
  { males: 2_454_427, females: 2_378_696 },
  { males: 1_975_574, females: 1_950_397 },
  { males: 1_669_934, females: 1_680_659 },
  { males: 1_252_663, females: 1_289_910 },
  { males: 808_910, females: 902_554 },
  { males: 571_112, females: 606_513 },
  { males: 451_419, females: 434_973 },
  { males: 343_231, females: 303_502 },
  { males: 161_448, females: 151_036 },
  { males: 57_716, females: 53_859 },
  { males: 8_730, females: 9_947 },
  { males: 3_176, females: 3_392 },
];

/** Five-year groups up to 85 and over, without the 23,713 people of unknown age. */
export const CENSUS_1365: readonly AgeGroup[] = [
  { males: 4_595_958, females: 4_448_865 },
  { males: 3_843_585, females: 3_682_309 },
  { males: 3_053_633, females: 2_849_667 },
  { males: 2_660_364, females: 2_531_838 },
  { males: 2_103_615, females: 2_090_109 },
  { males: 1_839_639, females: 1_812_658 },
  { males: 1_481_475, females: 1_446_508 },
  { males: 1_043_813, females: 1_073_398 },
  { males: 833_703, females: 821_648 },
  { males: 819_225, females: 766_173 },
  { males: 856_740, females: 742_278 },
  { males: 715_428, females: 622_318 },
  { males: 651_864, females: 532_768 },
  { males: 309_435, females: 264_361 },
  { males: 174_781, females: 167_239 },
  { males: 102_203, females: 107_327 },
  { males: 85_942, females: 97_645 },
  { males: 95_555, females: 97_230 },
];
