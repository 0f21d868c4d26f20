import { Refusal } from '../refusal.js';

const MOST_FIELDS_NAMED = 20;

function problemsOf(issue) {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => [key, `There is no field “${key.slice(0, 40)}”.`]);
  }
  return [[String(issue.path[0] ?? 'body'), issue.message]];
}

/** The parsed value, or a Refusal that gives each field's first problem. */
export function parse(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields = new Map();
  for (const [field, message] of result.error.issues.flatMap(problemsOf)) {
    if (!fields.has(field) && fields.size < MOST_FIELDS_NAMED) fields.set(field, message);
  }
  throw Refusal.invalid(Object.fromEntries(fields));
}
