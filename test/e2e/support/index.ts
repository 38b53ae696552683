export { expect } from '@playwright/test';
export { inspect } from './inspect';
export {
  button,
  card,
  caughtCode,
  field,
  openLink,
  openTab,
  setOnline,
  signInByEmail,
  tap,
  tapNotification,
  text,
} from './phone';
export { test } from './test';
