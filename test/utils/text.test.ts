import { countCharacters } from '../../src/utils/text';

it.each([
  ['a family emoji', '👨‍👩‍👧‍👦', 1],
  ['a letter with a combining accent', 'e\u0301', 1],
  ['text with surrounding whitespace', '  coat \n', 4],
])('counts the characters of %s', (_description, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
