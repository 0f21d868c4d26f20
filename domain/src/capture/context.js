// Whether words that look like a date or a repeat are meant as one. Taking a word wrongly is worse
// than missing a date, so anything doubtful stays in the title.
import { weekdayNamed } from './datePhrases.js';
import {
  CONTINUATIONS,
  DETERMINERS,
  MEETING_NOUNS,
  OCCASIONS,
  TASK_VERBS,
  TOPIC_MARKERS,
} from './vocabulary.js';

/** The word before `index` in the same clause. */
export const wordBefore = (words, index) =>
  words[index - 1]?.closes || words[index].opens ? undefined : words[index - 1];

/** The word after the phrase that ends before `end`, in the same clause. */
export const wordAfter = (words, end) =>
  words[end - 1].closes || words[end]?.opens ? undefined : words[end];

const isClockTime = (key) => /^\d{1,2}([:.]\d\d|[:.]\d\d[ap]m|[ap]m)?(-|–|$)/.test(key);
const isMarker = (key) => /^([#@!~]|p[13]$)/.test(key) || !/[\p{L}\d]/u.test(key);

export function isBeingDescribed(words, index) {
  const before = wordBefore(words, index);
  return (
    Boolean(before) &&
    (DETERMINERS.has(before.key) || TOPIC_MARKERS.has(before.key)) &&
    !isParticle(words, index - 1)
  );
}

/** The "in" of "check in tomorrow" belongs to its verb. */
const isParticle = (words, index) =>
  words[index].key === 'in' &&
  /^(check|hand|turn|send|log|sign|fill|dial|call|drop|it|them)$/.test(words[index - 1]?.key);

/** Whether the phrase ends its part of the sentence, so that it is not describing a following noun. */
export function standsAlone(words, end) {
  const after = wordAfter(words, end);
  if (!after || isMarker(after.key) || isClockTime(after.key)) return true;
  const isOneOfSeveral = /^(and|or|to)$/.test(after.key) && weekdayNamed(words[end + 1]?.key ?? '');
  return (
    (CONTINUATIONS.has(after.key) || /^(every|due|today|tomorrow|tmrw|tonight)$/.test(after.key)) &&
    !isOneOfSeveral
  );
}

export const beginsClause = (words, index) =>
  !wordBefore(words, index) || isMarker(words[index - 1].key);

/** Whether an instruction follows, as in "Monday call the broker" but not "Monday standup notes". */
export function leadsAnInstruction(words, index, end) {
  const [verb, object] = [words[end], words[end + 1]];
  return (
    beginsClause(words, index) &&
    Boolean(object) &&
    (DETERMINERS.has(object.key) || (TASK_VERBS.has(verb.key) && !MEETING_NOUNS.has(object.key)))
  );
}

/** Whether a single date word is part of a name: "Black Friday", "Sunday Times", "USA Today". */
export function isPartOfName(words, index) {
  const word = words[index];
  const before = wordBefore(words, index);
  const after = wordAfter(words, index + 1);
  const isWeekday = Boolean(weekdayNamed(word.key));
  if (isWeekday && OCCASIONS.has(before?.key)) return true;
  if (!word.isCapitalized) return false;
  if (
    after?.isCapitalized &&
    after.core !== 'I' &&
    !TASK_VERBS.has(after.key) &&
    !isMarker(after.key) &&
    !/^(eod|am|pm)$/.test(after.key)
  ) {
    return true;
  }
  // A weekday always has a capital. "Today" has one in mid-sentence only as a name.
  if (isWeekday || word.startsSentence || !before || word.core === word.core.toUpperCase())
    return false;
  return (before.isCapitalized && !before.startsSentence) || !standsAlone(words, index + 1);
}
