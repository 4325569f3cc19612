function describe(issue) {
  const isText = issue.origin === 'string';
  if (issue.params) return issue.params;
  if ([undefined, null, ''].includes(issue.input)) return { code: 'required' };
  if (issue.code === 'too_small') {
    return { code: isText ? 'too_short' : 'too_small', limit: issue.minimum };
  }
  if (issue.code === 'too_big') {
    const code = { string: 'too_long', array: 'too_many' }[issue.origin] ?? 'too_big';
    return { code, limit: issue.maximum };
  }
  return { code: 'invalid' };
}

/**
 * Runs an input's rules, the same for a form and for the server. Returns `{ data }`, cleaned, or
 * `{ fields }`: the first fault of each field, as `{ 'pay.max': { code, limit? } }`.
 */
export function check(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };

  const fields = {};
  for (const issue of result.error.issues)
    fields[issue.path.join('.') || 'body'] ??= describe(issue);
  return { fields };
}
