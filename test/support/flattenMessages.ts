/** Returns each message of a nested catalogue with its dotted key. */
export function flattenMessages(messages: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(messages).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}
