/** A section's rows as one card: its tasks, then its follow-ups. */
function rowsOf(section, tasks, followUps) {
  const rows = [
    ...tasks.map(({ id }) => ({ kind: 'task', key: id, id, section })),
    ...followUps.map(({ id }) => ({ kind: 'followUp', key: id, id, section })),
  ];
  return rows.map((row, index) => ({
    ...row,
    first: index === 0,
    last: index === rows.length - 1,
  }));
}

/** Today as list items. `unfolded` says which of the folding sections show their rows. */
export function todayItems(sections, unfolded) {
  return [
    { section: 'plan', tasks: sections.plan },
    { section: 'overdue', tasks: sections.overdue },
    { section: 'dueToday', tasks: sections.dueToday },
    { section: 'followUps', followUps: sections.followUps },
    { section: 'team', tasks: sections.teamTasks, followUps: sections.teamFollowUps },
    { section: 'snoozed', tasks: sections.snoozedTasks, followUps: sections.snoozedFollowUps },
    { section: 'done', tasks: sections.doneTasks, followUps: sections.doneFollowUps },
  ].flatMap(({ section, tasks = [], followUps = [] }) => {
    const count = tasks.length + followUps.length;
    if (count === 0) return [];
    const expanded = unfolded[section];
    const header = { kind: 'header', key: section, section, count, expanded };
    return expanded === false ? [header] : [header, ...rowsOf(section, tasks, followUps)];
  });
}
