const SINGLE_LETTER_WORD = /(^|\s)([aiouwz]) /gi;

/** Polish typography leaves no single-letter word at the end of a line, so its space must not break. */
export function bindShortWords(messages: object): object {
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]: [string, string | object]) => [
      key,
      typeof value === 'string'
        ? value.replace(SINGLE_LETTER_WORD, '$1$2\u00a0')
        : bindShortWords(value),
    ]),
  );
}
