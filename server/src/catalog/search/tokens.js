import { uniq } from 'lodash-es';
import { normalizeText, truncateText } from '../../lib/text.js';
import { computeKey } from '../keys.js';

const MAX_TOKEN_LENGTH = 40;
const MAX_QUERY_TOKEN_COUNT = 12;
/** Prefixes up to this length are lexemes, because a prefix scan for `t` reads much of the index. */
const MAX_INDEXED_PREFIX_LENGTH = 3;

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const SYMBOL_SEQUENCE = /[^\p{L}\p{M}\p{N} ]+/gu;
const CJK_SEQUENCE =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]+)/u;

function normalizeSearchText(text) {
  return normalizeText(text).replaceAll(' & ', ' and ');
}

/** Returns the overlapping pairs of characters, then the last character. */
function splitBigrams(text) {
  const characters = [...text];
  return characters.map(
    (character, index) => character + (characters[index + 1] ?? ''),
  );
}

/** Returns the words of `text`. CJK has no spaces between words and is split into bigrams. */
function splitWords(text) {
  const words = text.match(WORD) ?? [];
  if (!CJK_SEQUENCE.test(text)) {
    return words;
  }
  return words
    .flatMap(word => word.split(CJK_SEQUENCE))
    .filter(Boolean)
    .flatMap(part => (CJK_SEQUENCE.test(part) ? splitBigrams(part) : part));
}

function splitSymbols(text) {
  return text.match(SYMBOL_SEQUENCE) ?? [];
}

/** Returns every token that finds `name`: `AC/DC` gives `ac`, `dc`, `acdc` and `/`. */
function tokenizeName(name) {
  const text = normalizeSearchText(name);
  const symbols = splitSymbols(text);
  if (symbols.length === 0) {
    return splitWords(text);
  }
  const spellings = [
    text,
    text.replaceAll("'", ''),
    text.replaceAll(SYMBOL_SEQUENCE, ''),
  ];
  return uniq([...splitWords(spellings.join(' ')), ...symbols]);
}

/** Returns the words of `query`, or its symbols when it has no word. */
export function tokenizeQuery(query) {
  const text = normalizeSearchText(query);
  const words = splitWords(text.replaceAll("'", ''));
  const tokens = words.length > 0 ? words : splitSymbols(text);
  return tokens
    .slice(0, MAX_QUERY_TOKEN_COUNT)
    .map(token => truncateText(token, MAX_TOKEN_LENGTH));
}

/** Returns a key that is equal for titles that differ only in spaces and punctuation. */
export function computeTitleKey(kind, title) {
  const text = normalizeSearchText(title);
  return computeKey(kind, (text.match(WORD) ?? splitSymbols(text)).join(''));
}

function quoteLexeme(lexeme) {
  const isPlain = !lexeme.includes("'") && !lexeme.includes('\\');
  return `'${isPlain ? lexeme : lexeme.replaceAll(/['\\]/g, '\\$&')}'`;
}

export function tokenizeItem({ title, artistName }) {
  return tokenizeName(`${title} ${artistName ?? ''}`).map(token =>
    truncateText(token, MAX_TOKEN_LENGTH),
  );
}

/** Returns the text of a tsvector with `tokens` and their indexed prefixes. PostgreSQL removes the duplicates. */
export function formatSearchVector(tokens) {
  const lexemes = [...tokens];
  for (const token of tokens) {
    let prefix = '';
    for (const character of truncateText(token, MAX_INDEXED_PREFIX_LENGTH)) {
      prefix += character;
      lexemes.push(prefix);
    }
  }
  return lexemes.map(quoteLexeme).join(' ');
}

export function buildSearchVector(item) {
  return formatSearchVector(tokenizeItem(item));
}

export function isIndexedPrefix(token) {
  return [...token].length <= MAX_INDEXED_PREFIX_LENGTH;
}

/** Returns the text of a tsquery that requires each token as a prefix. */
export function buildSearchQuery(tokens) {
  const terms = uniq(tokens).map(token =>
    isIndexedPrefix(token) ? quoteLexeme(token) : `${quoteLexeme(token)}:*`,
  );
  return terms.join(' & ');
}
