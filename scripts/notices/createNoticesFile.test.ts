import { createNoticesFile } from './createNoticesFile';

const createNotice = (name: string, text: string) => ({
  name,
  version: '1.0.0',
  license: 'MIT',
  text,
});

test('stores a text once when two components wrap it differently', () => {
  const file = createNoticesFile([
    createNotice('a', 'one\r\ntwo\n\nthree'),
    createNotice('b', ' one two\n \n\nthree\n'),
  ]);

  expect(file.texts).toEqual(['one two\n\nthree']);
});

test('sorts components by name and indexes the text of each', () => {
  const { components, texts } = createNoticesFile([
    createNotice('B', 'second'),
    createNotice('a', 'first'),
  ]);

  expect(components.map(({ name, textIndex }) => [name, texts[textIndex]])).toEqual([
    ['a', 'first'],
    ['B', 'second'],
  ]);
});

test('lists a package once when it is installed twice', () => {
  const file = createNoticesFile([createNotice('a', 'text'), createNotice('a', 'text')]);

  expect(file.components).toHaveLength(1);
});
