import { createI18n } from './createI18n';
import { messages as englishMessages } from './en/messages';
import { flattenMessages } from '../../test/support/flattenMessages';
import { messages as polishMessages } from './pl/messages';

function listPlaceholders(message: string) {
  return [...message.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();
}

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    [1, '1 minuta'],
    [2, '2 minuty'],
    [5, '5 minut'],
    [12, '12 minut'],
    [22, '22 minuty'],
  ])('the Polish plural of %i is "%s"', (count, expectedText) => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
    const { t } = jest
      .requireActual<{ createI18n: typeof createI18n }>('./createI18n')
      .createI18n('pl');

    expect(t('common.minutes', { count })).toBe(expectedText);
  });
});

test('a fractional count takes the Polish genitive and a decimal comma', () => {
  expect(createI18n('pl').t('common.seconds', { count: 4.5 })).toBe('4,5 sekundy');
});

test('every Polish message has the placeholders of its English source', () => {
  const polishByKey = new Map(flattenMessages(polishMessages));

  for (const [key, message] of flattenMessages(englishMessages)) {
    expect([key, listPlaceholders(polishByKey.get(key) ?? '')]).toEqual([
      key,
      listPlaceholders(message),
    ]);
  }
});

test.each(['<b>&amp;</b>', '{{limit}}', '$t(common.save)', "$& $'"])(
  'the name %s stays plain text',
  (name) => {
    expect(createI18n('en').t('custom.presets.options', { name })).toBe(`Options for ${name}`);
  },
);

test('a single-letter Polish word stays on the line of the next word', () => {
  expect(createI18n('pl').t('sequences.items.sleep.name')).toBe('Sen i\u00a0regeneracja');
});
