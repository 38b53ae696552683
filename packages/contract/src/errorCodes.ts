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

  // Moderation
  report_own: 400,
  suspend_moderator: 400,

  // Chat
  chat_closed: 403,
  chat_with_self: 400,
  group_full: 409,

  // Social
  follow_self: 400,
  block_self: 400,
  too_many_follows: 409,
  person_unreachable: 403,
  removed_from_group: 403,

  // Files
  file_empty: 400,
  file_cut_off: 400,
  file_damaged: 400,
  file_locked: 400,
  file_mislabelled: 415,
  file_unsupported: 415,
  file_too_large: 413,
  image_too_large: 413,
  video_too_large: 413,
  video_too_long: 400,
  storage_full: 503,

  // Jobs
  job_closed: 409,
  job_paused: 409,
  own_job: 400,
  already_applied: 409,
  too_many_saved_jobs: 409,
  too_many_alerts: 409,
  email_missing: 409,

  // Store
  checkout_closed: 503,
  product_unavailable: 409,
  price_changed: 409,
  out_of_stock: 409,
  payment_not_started: 503,
  payment_unconfirmed: 409,

  // Services
  quote_changed: 409,
  team_empty: 409,
  team_busy: 409,

  // Submissions
  version_changed: 409,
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
  'below_minimum',
  'invalid_email',
  'invalid_phone',
  'invalid_code',
  'invalid_contact',
  'invalid_postal_code',
  'same_language',
  'no_account',
  'is_moderator',
  'upload_missing',
  'wrong_file_type',
  'video_not_alone',
  'taken',
] as const;

export type FieldReason = (typeof fieldReasonCodes)[number];
