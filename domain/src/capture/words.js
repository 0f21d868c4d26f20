// A line as words, each with what its neighbours and its clause say about it. One pass, so the
// cost grows with the length of the line and no faster.
import { PAST_VERBS, RELATIVES, SUBJECTS } from './vocabulary.js';

const CLOSING = new Set('.,;:!?)…');
const SENTENCE_END = /[.!?]/;

function quotedRanges(text) {
  const ranges = [];
  let opened = -1;
  for (const { 0: mark, index } of text.matchAll(/["“”„]/g)) {
    // A straight quote after a digit with none open is an inch mark.
    if (opened < 0 && mark !== '”' && !/\d/.test(text[index - 1] ?? '')) opened = index;
    else if (opened >= 0) {
      ranges.push([opened, index]);
      opened = -1;
    }
  }
  // An open quote covers the rest, so that no chip flickers while the quotation is being typed.
  return opened < 0 ? ranges : [...ranges, [opened, text.length]];
}

function split(raw) {
  const from = raw[0] === '(' ? 1 : 0;
  let to = raw.length;
  while (to > from && CLOSING.has(raw[to - 1])) to -= 1;
  return { opens: raw.slice(0, from), core: raw.slice(from, to), closes: raw.slice(to) };
}

const isPastVerb = (word) =>
  PAST_VERBS.has(word) || (/^[a-z]{3,}ed$/.test(word) && !word.endsWith('eed'));

/**
 * Each word has its `raw` text and `start`; its `core` without the punctuation that `opens` and
 * `closes` it; that core in lower case as `key`; and whether it `isQuoted`, `startsSentence`, or
 * follows a report of the past (`inPast`) or a word such as "who" (`inRelative`) in its clause.
 */
export function wordsOf(text) {
  const quotes = quotedRanges(text);
  // In a line that is all capitals or all capitalised, a capital marks no name.
  const hasCase = /(^|\s)\p{Ll}/u.test(text) || text.trim().split(/\s+/, 4).length < 4;
  const isShouted = !/\p{Ll}/u.test(text);
  const words = [];
  let quote = 0;
  let clause = {};
  for (const { 0: raw, index: start } of text.matchAll(/\S+/g)) {
    const previous = words.at(-1);
    const parts = split(raw);
    while (quotes[quote]?.[1] < start) quote += 1;
    if (previous?.closes || previous?.key === 'then') clause = {};

    const word = {
      raw,
      start,
      ...parts,
      ...clause,
      key: parts.core.toLowerCase(),
      isQuoted: quotes[quote]?.[0] < start + raw.length,
      isShouted,
      isCapitalized: hasCase && !isShouted && /^\p{Lu}/u.test(parts.core),
      startsSentence:
        !previous ||
        (SENTENCE_END.test(previous.closes) && !/^(dr|mr|mrs|ms|st|prof)$/.test(previous.key)),
    };
    words.push(word);

    const hasSubject =
      previous &&
      (SUBJECTS.has(previous.key) || (previous.isCapitalized && !previous.startsSentence));
    if (
      isPastVerb(word.key) &&
      (word.startsSentence || hasSubject || /^(was|were)$/.test(word.key))
    ) {
      clause = { ...clause, inPast: true };
    }
    if (RELATIVES.has(word.key) && !word.startsSentence) clause = { ...clause, inRelative: true };
  }
  return words;
}

/** The keys of `count` words from `index`, if they are unquoted and no punctuation parts them. */
export function phraseAt(words, index, count) {
  const run = words.slice(index, index + count);
  const isWhole = run.every(
    (word, i) => !word.isQuoted && (i === 0 || !word.opens) && (i === count - 1 || !word.closes),
  );
  return run.length === count && isWhole ? run.map(({ key }) => key).join(' ') : '';
}
