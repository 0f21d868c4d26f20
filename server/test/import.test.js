import assert from 'node:assert/strict';
import { test } from 'node:test';
import { join, newProject } from './support/apiClient.js';
import { onBothDatabases } from './support/bothDatabases.js';

const CSV = { 'content-type': 'text/csv' };
const TODOIST =
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE,DURATION,DURATION_UNIT,DEADLINE';
const CLEAN = [
  'Title,Notes,Due,Priority,Status',
  'Café lease,"Call, then sign",2027-01-15,High,Doing',
  'Pay taxes,,2027-02-03,low,Done',
];

const column = (records, field) => records.map((record) => record[field]);
const essence = ({ title, notes, dueDate, priority, status }) => [
  title,
  notes,
  dueDate,
  priority,
  status,
];

onBothDatabases('CSV import and export', (server) => {
  const send = (project, file, query = '') =>
    project.send('POST', `/imports${query}`, Array.isArray(file) ? file.join('\n') : file, CSV);
  const imported = async (project, file, query) => {
    const { status, body } = await send(project, file, query);
    assert.ok(status < 300, JSON.stringify(body));
    return body;
  };

  test('a file as people save it gives the clean file’s tasks', async () => {
    const project = await newProject(server());
    const clean = CLEAN.join('\n');
    const withDates = (first, second) =>
      clean.replace('2027-01-15', first).replace('2027-02-03', second);
    const separated = (separator) => clean.replace(/,(?! then)/g, separator);
    const variants = {
      clean,
      'BOM and CRLF': `\ufeff${CLEAN.join('\r\n')}\r\n`,
      'CR only': CLEAN.join('\r'),
      'UTF-16 with tabs': Buffer.from(`\ufeff${separated('\t')}`, 'utf16le'),
      semicolons: `sep=;\n${separated(';')}`,
      'spaces after commas': separated(', '),
      'other names and case': clean.replace(
        CLEAN[0],
        ' TASK ,description,Due Date,PRIORITY,status',
      ),
      'empty rows': `\n${CLEAN.join('\n,,,,\n\n')}\n`,
      'a title above': `Tasks, exported in January\nName: Maya\n\n${clean}`,
      'day first': withDates('15.01.2027', '3.2.27'),
      'month first': withDates('1/15/2027 0:00', '2/3/2027 12:00:00 AM'),
      'month names': withDates('15-Jan-27', '"Wednesday, February 3rd, 2027"'),
      'serial numbers': withDates('46402', '46421'),
      'with times': withDates('2027-01-15T00:00:00.000Z', '2027/2/3 09:30'),
    };
    for (const [name, file] of Object.entries(variants)) {
      const { tasks, skipped, warnings } = await imported(project, file, '?dryRun=true');
      const wanted = [
        ['Café lease', 'Call, then sign', '2027-01-15', 'high', 'doing'],
        ['Pay taxes', null, '2027-02-03', 'low', 'done'],
      ];
      assert.deepEqual([tasks.map(essence), skipped, warnings], [wanted, [], []], name);
    }
    assert.deepEqual(await project.list('/tasks'), []);
  });

  test('dates that fit both orders are asked about, column by column', async () => {
    const project = await newProject(server());
    const file = ['Title,Due', 'A,3/4/2027', 'B,5/5/2027'];
    assert.match((await send(project, file)).body.error.fields.dateOrder, /“3\/4\/2027” in row 2/);
    assert.deepEqual(column((await imported(project, file, '?dateOrder=dmy')).tasks, 'dueDate'), [
      '2027-04-03',
      '2027-05-05',
    ]);
    assert.match(
      (await send(project, ['Title,Due', 'A,13/1/2027', 'B,1/13/2027'])).body.error.message,
      /Row 2 .* row 3/,
    );
  });

  test('a file that cannot be read for sure is refused with the cause', async () => {
    const project = await newProject(server());
    const causes = [
      ['', /no header row/],
      ['Owner,When\nMaya,today', /no header row/],
      ['Title,title\na,b', /Two columns/],
      ['Title,Notes\nFine,x\nBroken,"no end\nNext,y', /Row 3 .*quotation mark/],
      [Buffer.from('Title\nCafé', 'latin1'), /UTF-8/],
      [`Title\n${'x\n'.repeat(10_001)}`, /10,000 rows/],
      ['x'.repeat(5_000_001), /5 MB/],
    ];
    for (const [file, cause] of causes)
      assert.match((await send(project, file)).body.error.message, cause);
    assert.deepEqual(await project.list('/tasks'), []);
  });

  test('a stray separator never cuts a title silently', async () => {
    const project = await newProject(server());
    assert.deepEqual(
      column((await imported(project, 'Title\nCall Sam, then Lena')).tasks, 'title'),
      ['Call Sam, then Lena'],
    );
    const { tasks, skipped } = await imported(project, 'Title,Due\nCall Sam, then Lena,2027-01-15');
    assert.deepEqual([tasks, column(skipped, 'row')], [[], [2]]);
  });

  test('300 rows with one untitled give exactly 299, however often they are sent', async () => {
    const project = await newProject(server());
    const rows = Array.from({ length: 300 }, (_, i) => `${i === 41 ? '' : `Task ${i % 150}`},high`);
    const file = ['Title,Priority', ...rows];
    assert.deepEqual((await imported(project, file, '?dryRun=true')).skipped, [
      { row: 43, title: '', reason: 'It has no title.' },
    ]);
    const counts = await Promise.all(
      [1, 2].map(async () => (await imported(project, file)).tasks.length),
    );
    assert.deepEqual(counts.toSorted(), [0, 299]);
    assert.deepEqual(column(await project.list('/tasks?limit=1000'), 'title').slice(0, 3), [
      'Task 0',
      'Task 1',
      'Task 2',
    ]);
    assert.equal((await project.list('/tasks?limit=1000')).length, 299);
  });

  test('Todoist: priorities, sections, notes, sub-tasks, deadlines and repeats', async () => {
    const project = await newProject(server());
    const { tasks, warnings, milestones } = await imported(project, [
      TODOIST,
      'meta,view_style=list,,,,,,,,,,,',
      'task,Pipeline,,1,1,,Maya Chen (123),every monday,en,UTC,45,minute,',
      'task,Board,,4,1,,,every 3rd friday,en,UTC,,,',
      ',,,,,,,,,,,,',
      'section,Beta,,,,,,,,,,,',
      'task,Invite testers,Ten of them,,1,,,Jan 12,en,UTC,,,2027-01-20',
      'note,Start with Ana,,,,,,,,,,,',
      'task,Write the mail,,4,2,,,,,,,,',
      'task,Crash reports,,0,1,,,tomorrow,en,UTC,,,',
    ]);
    assert.deepEqual(column(tasks, 'priority'), ['high', 'normal', 'normal', 'normal']);
    assert.deepEqual(column(tasks, 'dueDate'), ['2027-01-11', null, '2027-01-20', '2027-01-07']);
    assert.deepEqual(column(tasks, 'notes'), [
      null,
      'Date: every 3rd friday',
      'Ten of them\n\nStart with Ana',
      null,
    ]);
    assert.deepEqual(
      [tasks[0].repeat, tasks[0].estimateMin, tasks[0].assigneeId],
      ['weekly:mon', 45, project.user.id],
    );
    assert.deepEqual([column(warnings, 'row'), milestones], [[4], ['Beta']]);
    assert.deepEqual(column(tasks, 'milestoneId').map(Boolean), [false, false, true, true]);
    assert.deepEqual(column(await project.list(`/checklist-items?taskId=${tasks[2].id}`), 'text'), [
      'Write the mail',
    ]);
  });

  test('Linear: skips archived and canceled rows, and takes no points as minutes', async () => {
    const project = await newProject(server(), { timeZone: 'America/New_York' });
    const { tasks, skipped } = await imported(project, [
      'ID,Title,Description,Status,Estimate,Priority,Assignee,Completed,Canceled,Archived,Due Date,Project Milestone',
      `ENG-1,'=SUM fix,'- a bullet,In Progress,3,Urgent,${project.user.email},,,,2027-01-15T00:00:00.000Z,Beta`,
      'ENG-2,Shipped,,Released,5,No priority,,2027-01-05T02:00:00.000Z,,,,',
      'ENG-3,Dropped,,Canceled,,Low,,,2027-01-02T00:00:00.000Z,,,',
      'ENG-4,Old,,Done,,Medium,,,,2026-06-01T00:00:00.000Z,,',
    ]);
    assert.deepEqual(essence(tasks[0]), ['=SUM fix', '- a bullet', '2027-01-15', 'high', 'doing']);
    assert.deepEqual([tasks[0].estimateMin, tasks[0].assigneeId], [null, project.user.id]);
    assert.deepEqual([tasks[1].status, tasks[1].completedOn], ['done', '2027-01-04']);
    assert.deepEqual(column(skipped, 'reason'), ['It was canceled.', 'It is archived.']);
  });

  test('only an owner’s import makes milestones', async () => {
    const owner = await newProject(server());
    const beta = await owner.post('/milestones', { title: 'Beta' });
    const { tasks, warnings } = await imported(await join(server(), owner, 'member'), [
      'Title,Milestone',
      'A,beta',
      'B,Launch',
    ]);
    assert.deepEqual(column(tasks, 'milestoneId'), [beta.id, null]);
    assert.match(warnings[0].message, /only an owner/);
    assert.equal((await owner.list('/milestones')).length, 1);
  });

  test('an export keeps formulas as text, imports back equal, and adds nothing to its own project', async () => {
    const source = await newProject(server());
    const milestoneId = (await source.post('/milestones', { title: '+Beta' })).id;
    const tasks = [
      {
        title: '=1+1',
        notes: '@home; "quoted"\n\n  indented ',
        milestoneId,
        assigneeId: source.user.id,
        priority: 'low',
      },
      {
        title: "'=already",
        dueDate: '2027-01-31',
        repeat: 'monthly:31',
        estimateMin: 45,
        snoozedUntil: '2027-02-01',
      },
      { title: 'Done 🎉', status: 'done', completedOn: '2026-12-30' },
      { title: 'A note', kind: 'note', notes: ' - one\n- two' },
    ];
    for (const task of tasks) {
      const { id } = await source.post('/tasks', task);
      await source.post('/checklist-items', {
        taskId: id,
        text: '[x] tricky, item',
        done: task.status === 'done',
      });
    }
    const file = await source.get('/tasks.csv');
    assert.match(file, /\r\n'=1\+1,"'@home/);

    const target = await newProject(server(), { owner: source.user });
    assert.deepEqual((await imported(target, file)).warnings, []);
    const withoutIds = (text) => text.replace(/[\da-f-]{36}/g, '');
    assert.equal(withoutIds(await target.get('/tasks.csv')), withoutIds(file));
    assert.deepEqual(column(await target.list('/tasks'), 'title'), column(tasks, 'title'));
    assert.deepEqual((await imported(source, file)).tasks, []);
  });
});
