export { expect } from '@playwright/test';
export { inspect } from './inspect';
export { button, caughtCode, field, openLink, openTab, setOnline, signInByEmail, tap, text } from './phone';
export { test } from './test';
