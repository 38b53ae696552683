/** Every error that the server can answer, with its HTTP status. The app words each one in Persian. */
export const errorStatus = {
  // Any route
  invalid_input: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  wrong_status: 409,
  idempotency_key_reused: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,

  // Accounts
  code_wrong: 400,
  code_expired: 400,
  code_tries_exceeded: 429,
  code_not_sent: 503,
  sms_not_set_up: 400,
  contact_taken: 409,
  account_suspended: 403,
} as const;

export type ErrorCode = keyof typeof errorStatus;

/** Why one field was refused. The app words each one in Persian. */
export const fieldReasonCodes = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'too_few',
  'too_many',
  'not_whole',
  'not_found',
  'invalid_characters',
  'invalid_date',
  'in_the_past',
  'invalid_email',
  'invalid_phone',
  'invalid_code',
] as const;

export type FieldReason = (typeof fieldReasonCodes)[number];
