export interface DesignCity {
  id: string;
  name: string;
  /** Of the weather station, in m. */
  altitude: number;
  /** The temperature that 99 % of the year's hours exceed, in °C. */
  winter99: number;
  /** Our suggestion: 3 K under `winter99`, rounded down, since stations read milder than local practice. */
  winterDesign: number;
}

// Weather-station figures from climate.onebuilding.org, not the official Iranian table. In Persian alphabetical order.
const ROWS: readonly (readonly [id: string, name: string, altitude: number, winter99: number])[] = [
  ['abadan', 'آبادان', 3, 5.9],
  ['arak', 'اراک', 1703, -8.8],
  ['ardabil', 'اردبیل', 1332, -13.2],
  ['urmia', 'ارومیه', 1324, -9.5],
  ['isfahan', 'اصفهان', 1546, -6.6],
  ['ahvaz', 'اهواز', 20, 6.3],
  ['ilam', 'ایلام', 1337, -2.4],
  ['babolsar', 'بابلسر', -21, 3.3],
  ['bojnurd', 'بجنورد', 1080, -7.9],
  ['bam', 'بم', 940, 2.9],
  ['bandarAnzali', 'بندر انزلی', -26, 2.9],
  ['bandarAbbas', 'بندرعباس', 7, 10.7],
  ['bushehr', 'بوشهر', 21, 10.3],
  ['birjand', 'بیرجند', 1509, -6],
  ['tabriz', 'تبریز', 1359, -9.1],
  ['tehran', 'تهران', 1208, -1.2],
  ['chabahar', 'چابهار', 8, 13],
  ['khorramabad', 'خرم‌آباد', 1184, -2.3],
  ['khoy', 'خوی', 1213, -10.9],
  ['ramsar', 'رامسر', -21, 2.9],
  ['rasht', 'رشت', -12, 0.6],
  ['zabol', 'زابل', 496, -0.8],
  ['zahedan', 'زاهدان', 1378, -3.1],
  ['zanjan', 'زنجان', 1640, -10.3],
  ['sari', 'ساری', 11, 0.7],
  ['sabzevar', 'سبزوار', 908, -3.2],
  ['sarab', 'سراب', 1682, -17],
  ['saqqez', 'سقز', 1493, -14],
  ['semnan', 'سمنان', 1117, -2.1],
  ['sanandaj', 'سنندج', 1378, -7.3],
  ['sirjan', 'سیرجان', 1739, -3.7],
  ['shahrud', 'شاهرود', 1345, -4.3],
  ['shahrekord', 'شهرکرد', 2049, -12.7],
  ['shiraz', 'شیراز', 1500, -1],
  ['tabas', 'طبس', 705, 1.2],
  ['qazvin', 'قزوین', 1275, -6.2],
  ['qom', 'قم', 928, -6.5],
  ['quchan', 'قوچان', 1287, -10.2],
  ['kashan', 'کاشان', 1056, -1.8],
  ['karaj', 'کرج (پیام)', 1271, -9.3],
  ['kerman', 'کرمان', 1748, -5.1],
  ['kermanshah', 'کرمانشاه', 1306, -5],
  ['kish', 'کیش', 30, 15.6],
  ['gorgan', 'گرگان', -7, -0.4],
  ['maragheh', 'مراغه', 1476, -8.2],
  ['mashhad', 'مشهد', 995, -5.6],
  ['mahabad', 'مهاباد', 1385, -8.6],
  ['hamedan', 'همدان', 1749, -12.4],
  ['yasuj', 'یاسوج', 1871, -3.8],
  ['yazd', 'یزد', 1236, -1],
];

export const DESIGN_CITIES: readonly DesignCity[] = ROWS.map(([id, name, altitude, winter99]) => ({
  id,
  name,
  altitude,
  winter99,
  winterDesign: Math.floor(winter99) - 3,
}));
