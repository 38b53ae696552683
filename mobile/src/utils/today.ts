import { type IsoDay, type JalaliDate, tehranDay, toJalali } from '@pargar/persian';

/** The day in Tehran, by the phone's clock. */
export const tehranToday = (): IsoDay => tehranDay(Date.now());
export const jalaliToday = (): JalaliDate => toJalali(tehranToday());
