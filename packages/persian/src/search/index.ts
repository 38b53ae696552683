export * from './match';
export { nameByKey, skillsStartingWith } from './names';
export * from './phrases';
export * from './query';
export * from './respelling';
export { joinWords, splitWords, type TextRange } from './words';
export { OPTIONAL_WORDS } from './wordForms';
