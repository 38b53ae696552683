export { expect } from '@playwright/test';
export { inspect } from './inspect';
export { button, caughtCode, field, openTab, setOnline, tap, text } from './phone';
export { test } from './test';
