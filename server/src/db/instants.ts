const UTC_TIMESTAMP = /^\d{4}-.*\+00$/;

/** PostgreSQL's text for an instant, as `Date.toISOString` spells it. Cutting the text spares parsing it. */
export function isoInstant(text: string): string {
  if (!UTC_TIMESTAMP.test(text)) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}
