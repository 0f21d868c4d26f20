import {
  isBeingDescribed,
  isPartOfName,
  leadsAnInstruction,
  standsAlone,
  wordAfter,
} from './context.js';
import { datePhraseAt } from './datePhrases.js';
import { CONTINUATIONS, MEASURES } from './vocabulary.js';
import { phraseAt } from './words.js';

/** How many words at `index` are a leading by, on or due. */
function leadLength(words, index) {
  if (!/^(by|on|due)$/.test(words[index].key) || words[index].isQuoted) return 0;
  if (/^due (by|on)$/.test(phraseAt(words, index, 2))) return words[index + 1].closes ? 0 : 2;
  return /^:?$/.test(words[index].closes) ? 1 : 0;
}

/** "Sun", "sat" and "wed" are also a name and verbs, so on their own they need the end of a clause. */
function isOtherWord(words, index) {
  const word = words[index];
  if (!/^(sun|sat|wed|mon)$/.test(word.key)) return false;
  const isName =
    word.isCapitalized && (word.key === 'sun' || word.core === word.core.toUpperCase());
  const after = wordAfter(words, index + 1);
  return isName || (word.key !== 'mon' && Boolean(after) && !/^([#@!~\d]|at$)/.test(after.key));
}

/** A measure or a plural, as in "1/2 day" and "3/10 testers". */
const isCounted = (key = '') =>
  MEASURES.has(key) || (/^[a-z]{2,}[^su]s$/.test(key) && !CONTINUATIONS.has(key));

function isDeadline(words, start, index, phrase) {
  const end = index + phrase.length;
  const lead = words[start].key;
  const hasLead = index > start;
  if (phrase.length === 1 && isPartOfName(words, index)) return false;
  if (hasLead && lead !== 'on') return true;

  if (phrase.canBePast && words[start].inPast) return false;
  if (phrase.isSlashed) {
    const isRatio =
      isCounted(wordAfter(words, end)?.key) ||
      /^(rated|scored?|part|step|page|slide)$/.test(words[index - 1]?.key);
    return (
      !isRatio && (hasLead || words[index - 1]?.key === 'the' || !isBeingDescribed(words, index))
    );
  }
  if (!hasLead && (isBeingDescribed(words, index) || isOtherWord(words, index))) return false;
  return phrase.adverb || standsAlone(words, end) || leadsAnInstruction(words, start, end);
}

/** The deadline that starts at `start`, with a leading by, on or due. */
export function deadlineAt(words, start, context) {
  const index = start + leadLength(words, start);
  const phrase = datePhraseAt(words, index, context);
  if (!phrase) return undefined;
  const end = index + phrase.length;
  if (!isDeadline(words, start, index, phrase)) return { end };
  return {
    field: 'dueDate',
    value: phrase.day,
    end,
    isStated: index > start && words[start].key !== 'on',
  };
}
