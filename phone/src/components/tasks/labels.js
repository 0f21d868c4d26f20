export const PRIORITY_TITLES = { high: 'High', normal: 'Normal', low: 'Low' };

export const STATUS_TITLES = { inbox: 'Inbox', todo: 'To do', doing: 'Doing', done: 'Done' };

export const DEADLINE_TITLES = {
  earlier: 'Earlier',
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  nextWeek: 'Next week',
  later: 'Later',
  undated: 'No deadline',
};

/** How a task that is still being entered looks to the field menus. */
export const BLANK_TASK = {
  kind: 'task',
  status: 'todo',
  priority: 'normal',
  dueDate: null,
  milestoneId: null,
  assigneeId: null,
  estimateMin: null,
  repeat: null,
};
