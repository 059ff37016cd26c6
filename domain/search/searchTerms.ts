import { foldText } from '../text';

// Everything except ASCII letters, digits and the letters of other scripts.
const WORD_SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/;
const UK_SPELLINGS = /grey|armour|colour|vapour|aluminium|ochre/g;
const US_SPELLINGS: Record<string, string> = {
  grey: 'gray',
  armour: 'armor',
  colour: 'color',
  vapour: 'vapor',
  aluminium: 'aluminum',
  ochre: 'ocher',
};

/** "Bugman’s Glow" gives "bugmans" and "glow". "XF-1" gives "xf" and "1". */
export function splitWords(text: string): string[] {
  return foldText(text).replace(/['`]/g, '').split(WORD_SEPARATORS).filter(Boolean);
}

export function toUsSpelling(foldedText: string): string {
  return foldedText.replace(UK_SPELLINGS, word => US_SPELLINGS[word] ?? word);
}

/** Keeps `term` beside its US spelling, so that a prefix of either one finds it. */
export function listSpellings(term: string): string[] {
  const usSpelling = toUsSpelling(term);
  return usSpelling === term ? [term] : [term, usSpelling];
}

/** Joins each word to the next, which equates "Bone White" with "Bonewhite" and 70.950 with 70950. */
export function joinAdjacentWords(words: readonly string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

export function listTextTerms(text: string): string[] {
  const words = splitWords(text);
  return [...words, ...joinAdjacentWords(words)].flatMap(listSpellings);
}

/** Only joined words, so that "Citadel Color" does not make "color" find every Citadel paint. */
export function listAliasTerms(alias: string): string[] {
  const words = splitWords(alias);
  return words.length === 1 ? words : joinAdjacentWords(words);
}

/** A code is also found without its punctuation, and by its digits with or without leading zeros. */
export function listCodeTerms(code: string): string[] {
  const compactCode = splitWords(code).join('');
  const digits = compactCode.replace(/\D/g, '');
  return [...listTextTerms(code), compactCode, digits, digits.replace(/^0+/, '')].filter(Boolean);
}

/** Each result has one pair of adjacent letters swapped. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => `${word.slice(0, index)}${word[index + 1]}${word[index]}${word.slice(index + 2)}`,
  );
}
