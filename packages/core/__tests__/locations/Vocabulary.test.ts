import { Vocabulary } from '../../src/locations/Vocabulary';

const WORDS = ['bark', 'parkway', 'park', 'street', 'stratford', 'brixton', '47201'];

test.each([
  ['an exact match before a prefix', 'park', ['park', 'parkway']],
  ['a synonym before a prefix', 'st', ['street', 'stratford']],
  ['no word that only starts with a synonym', 'pk', ['park']],
  ['a word with one character missing', 'brxton', ['brixton']],
  ['a word with two characters replaced', 'brygton', ['brixton']],
  ['no word with three characters replaced', 'brygtun', []],
  ['no stop code with one digit replaced', '47202', []],
])('lists %s', (_title, typedWord, expectedWords) => {
  const matches = new Vocabulary(WORDS).listMatches(typedWord);

  expect(matches.map(({ wordIndex }) => WORDS[wordIndex])).toEqual(expectedWords);
});
