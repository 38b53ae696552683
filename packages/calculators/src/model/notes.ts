import type { WarningBlock } from './blocks';

export const warning = (text: string): WarningBlock => ({ kind: 'warning', text });
export const info = (text: string): WarningBlock => ({ kind: 'warning', tone: 'info', text });

/** Ends every result that someone might build from. */
export const ESTIMATE_NOTICE = info('نتایج برای برآورد اولیه است و جایگزین طراحی مهندس ذی‌صلاح نیست.');

/** A list whose items may be left out with `condition && item`. */
export const present = <T>(...items: (T | false | undefined)[]): T[] =>
  items.filter((item): item is T => item !== false && item !== undefined);
