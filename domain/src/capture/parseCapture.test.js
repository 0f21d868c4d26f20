import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { forAll } from '../../test/properties.js';
import { parseWrite } from '../schemas/index.js';
import { completionsOf } from './markers.js';
import { listItemsOf, parseCapture, writesDayFirst } from './parseCapture.js';

const context = {
  today: '2027-01-06',
  dayFirst: false,
  userId: 'me',
  members: ['Maya Chen', 'Sam Okafor', 'Priya Nair'].map((name) => ({
    id: name,
    displayName: name,
  })),
  milestones: ['Private beta', 'Seed round', 'Public launch'].map((title) => ({
    id: title,
    title,
  })),
};
const parse = (text, more) => parseCapture(text, { ...context, ...more });
const withoutEmpty = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value != null));

for (const file of ['captureCases.json', 'moreCaptureCases.json']) {
  describe(file, () => {
    const { cases } = JSON.parse(readFileSync(new URL(`../../test/${file}`, import.meta.url)));
    for (const { text, group: _group, milestone, assignee, ...expected } of cases) {
      test(text, () => {
        const wanted = {
          kind: 'task',
          status: 'inbox',
          milestoneId: milestone,
          assigneeId: assignee,
          ...expected,
        };
        assert.deepEqual(withoutEmpty(parse(text).fields), withoutEmpty(wanted));
      });
    }
  });
}

test('a fraction that could be a date shows a chip, and giving it back restores the words', () => {
  const text = 'Fix the 3/4 width layout';
  const { fields, chips } = parse(text);
  assert.equal(fields.dueDate, '2027-03-04');
  assert.deepEqual(chips, [{ field: 'dueDate', text: '3/4' }]);
  const givenBack = parse(text, { ignored: ['3/4'] }).fields;
  assert.deepEqual([givenBack.title, givenBack.dueDate], [text, undefined]);
});

test('an address stays whole and assigns nobody', () => {
  const { title, assigneeId, dueDate } = parse(
    'Email ops@samsonlabs.example tomorrow @priya',
  ).fields;
  assert.deepEqual(
    [title, assigneeId, dueDate],
    ['Email ops@samsonlabs.example', 'Priya Nair', '2027-01-07'],
  );
});

test('the locale decides the order of day and month', () => {
  assert.deepEqual(['en-US', 'en-GB', 'de-DE', 'ja-JP'].map(writesDayFirst), [
    false,
    true,
    true,
    false,
  ]);
  assert.equal(parse('Pay rent 3/4', { dayFirst: true }).fields.dueDate, '2027-04-03');
  assert.equal(parse('Offer support 24/7', { dayFirst: true }).fields.dueDate, undefined);
});

test('a date that does not exist stays in the title, and Feb 29 waits for a leap year', () => {
  assert.equal(parse('Party Feb 30').fields.title, 'Party Feb 30');
  assert.equal(parse('Party Feb 29').fields.dueDate, '2028-02-29');
});

test('a note is never parsed and keeps its line breaks', () => {
  const { fields, chips } = parse('Ideas for tomorrow !high\n- one\n- two', { kind: 'note' });
  assert.deepEqual(chips, []);
  assert.deepEqual(fields, {
    kind: 'note',
    status: 'inbox',
    title: 'Ideas for tomorrow !high',
    notes: 'Ideas for tomorrow !high\n- one\n- two',
  });
});

test('long text is cut at a word, and kept whole in the notes', () => {
  const text = `${'Think about pricing '.repeat(20)}tomorrow`;
  const { title, notes, dueDate } = parse(text).fields;
  assert.match(title, /^(Think about pricing ){9}Think about pricing…$/);
  assert.deepEqual([notes, dueDate], [text, '2027-01-07']);
});

test('a line that is only a date keeps it as its title', () => {
  assert.deepEqual(parse('tomorrow'), {
    fields: { kind: 'task', status: 'inbox', title: 'tomorrow', notes: null },
    chips: [],
  });
});

test('completions finish a marker with a spelling that names one target', () => {
  const members = ['Sam Okafor', 'Sam Lee'].map((name) => ({ id: name, displayName: name }));
  assert.deepEqual(
    completionsOf('Ship #p', context).map(({ text }) => text),
    ['Ship #private ', 'Ship #public '],
  );
  for (const { name, text } of completionsOf('Ship @s', { ...context, members })) {
    assert.equal(parse(text, { members }).fields.assigneeId, name);
  }
  assert.equal(completionsOf('Ship @s', { ...context, members }).length, 2);
  assert.deepEqual(completionsOf('Ship #p ', context), []);
});

test('a pasted list loses its bullets, numbers and checkboxes', () => {
  const pasted =
    '- one\r\n\r\n  * [ ] two\n3. three\n4) [x] four\n• five\n☐ six\n---\n2027 budget\n-5% churn';
  assert.deepEqual(listItemsOf(pasted), [
    'one',
    'two',
    'three',
    'four',
    'five',
    'six',
    '2027 budget',
    '-5% churn',
  ]);
});

const vocabulary = `by on due the next this in 3 days week end of month every day other weeks Friday fri sun Jan 15 15th May
  2027-02-01 1/15 today tomorrow Today eod !high p1 #beta #p @me @sam ~30m ~1.5h ~2 h "quoted “ ” call Maya was at 3pm - ( ) , . 🚀`;
const word = fc.tuple(
  fc.constantFrom('', '', '', '('),
  fc.constantFrom(...vocabulary.split(/\s+/)),
  fc.constantFrom('', '', '', ',', '.', ')'),
);
const line = fc
  .array(
    word.map((parts) => parts.join('')),
    { minLength: 1, maxLength: 12 },
  )
  .map((words) => words.join(' '));

test('any text with something in it becomes a valid task', () => {
  const noPeople = { userId: undefined, members: [], milestones: [] };
  const text = fc
    .oneof(line, fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }))
    .filter((one) => one.trim() && !one.includes('\0'));
  forAll([text], (typed) => {
    const write = {
      type: 'task',
      op: 'create',
      id: crypto.randomUUID(),
      fields: parse(typed, noPeople).fields,
    };
    assert.ok(parseWrite(write, 'project').fields.title.length > 0);
  });
});

test('every word ends in the title or in a chip', () => {
  const wordsIn = (text) => text.match(/[\p{L}\d\p{Emoji_Presentation}]+/gu)?.sort() ?? [];
  forAll(
    [line],
    (typed) => {
      const { fields, chips } = parse(typed);
      assert.deepEqual(
        wordsIn([fields.title, ...chips.map(({ text }) => text)].join(' ')),
        wordsIn(typed),
      );
    },
    2000,
  );
});
