import { randomBytes } from 'node:crypto';
import { tableBuilder } from './tables.js';

const CREATION = ['createdAt', 'id'];

export async function up(db, dialect) {
  const { table, recordTable } = tableBuilder(db, dialect);

  await table('settings', { name: 'text', value: 'text' }, { key: ['name'] });
  await db
    .insertInto('settings')
    .values({ name: 'epoch', value: randomBytes(6).toString('hex') })
    .execute();

  await table(
    'credentials',
    { userId: 'text', email: 'text', passwordHash: 'text?' },
    { key: ['userId'], unique: [['email']] },
  );
  await table(
    'signIns',
    {
      id: 'text',
      userId: 'text',
      method: 'text',
      generation: 'integer',
      usedGeneration: 'integer',
      createdAt: 'text',
      rotatedAt: 'text',
    },
    { indexes: [['userId']] },
  );
  await table(
    'mailTokens',
    { hash: 'text', purpose: 'text', email: 'text', expiresAt: 'text' },
    { key: ['hash'] },
  );
  await table(
    'invites',
    {
      id: 'text',
      projectId: 'text',
      hash: 'text',
      email: 'text',
      role: 'text',
      invitedBy: 'text',
      createdAt: 'text',
      expiresAt: 'text',
    },
    { indexes: [['projectId']], unique: [['hash']] },
  );

  await table(
    'media',
    { key: 'text', projectId: 'text', createdAt: 'text' },
    { key: ['key'], indexes: [['projectId']] },
  );

  await table('scopes', {
    id: 'text',
    kind: 'text',
    head: 'bigint',
    counts: 'text',
    snapshotsThrough: 'text?',
  });
  await table(
    'devices',
    {
      scopeId: 'text',
      userId: 'text',
      deviceId: 'text',
      lastSeq: 'bigint',
      lastEditedAt: 'bigint',
      refusals: 'text',
    },
    { key: ['scopeId', 'userId', 'deviceId'] },
  );
  await table(
    'idempotencyKeys',
    { scopeId: 'text', userId: 'text', key: 'text', requestHash: 'text', recordId: 'text?' },
    { key: ['scopeId', 'userId', 'key'] },
  );
  await table(
    'activity',
    {
      scopeId: 'text',
      changeNo: 'bigint',
      id: 'text',
      actorId: 'text',
      verb: 'text',
      targetType: 'text',
      targetId: 'text',
      subjectId: 'text?',
      label: 'text?',
      detail: 'text?',
      at: 'text',
    },
    {
      key: ['scopeId', 'at', 'changeNo'],
      indexes: [['scopeId', 'subjectId', 'at', 'changeNo']],
    },
  );

  await recordTable('project', { name: 'text', stage: 'text', timeZone: 'text', ownerId: 'text' });
  await recordTable(
    'membership',
    {
      userId: 'text',
      role: 'text',
      displayName: 'text',
      email: 'text',
      joinedAt: 'text',
      leavingAt: 'text?',
    },
    [CREATION],
  );
  await recordTable('milestone', {
    title: 'text',
    order: 'integer',
    targetDate: 'text?',
    status: 'text',
    completedOn: 'text?',
  });
  await recordTable(
    'task',
    {
      title: 'text',
      notes: 'text?',
      kind: 'text',
      status: 'text',
      priority: 'text',
      dueDate: 'text?',
      milestoneId: 'text?',
      assigneeId: 'text?',
      snoozedUntil: 'text?',
      completedOn: 'text?',
      estimateMin: 'integer?',
      repeat: 'text?',
      occurrenceOn: 'text?',
      source: 'text',
      completedBy: 'text?',
      createdBy: 'text',
    },
    [CREATION, ['status', 'dueDate'], ['milestoneId']],
  );
  await recordTable(
    'planItem',
    { userId: 'text', taskId: 'text', date: 'text', order: 'integer' },
    [CREATION, ['taskId'], ['userId', 'order']],
  );
  await recordTable(
    'checklistItem',
    { taskId: 'text', text: 'text', done: 'integer', order: 'integer' },
    [['taskId']],
  );
  await recordTable(
    'contact',
    {
      name: 'text',
      company: 'text?',
      role: 'text?',
      email: 'text?',
      phone: 'text?',
      tags: 'text',
      strength: 'integer',
      cardImageKey: 'text?',
      notes: 'text?',
      lastInteractionAt: 'text?',
    },
    [CREATION],
  );
  await recordTable(
    'interaction',
    { contactId: 'text', date: 'text', kind: 'text', summary: 'text' },
    [CREATION, ['contactId']],
  );
  await recordTable(
    'followUp',
    {
      contactId: 'text',
      dueAt: 'text',
      note: 'text',
      remind: 'integer',
      status: 'text',
      snoozedUntil: 'text?',
      completedOn: 'text?',
      createdBy: 'text',
    },
    [CREATION, ['contactId'], ['status', 'dueAt']],
  );
  await recordTable('activeSpan', { firstAt: 'text', lastAt: 'text' }, [['id']]);
  await recordTable('scoreSnapshot', { date: 'text', total: 'integer?', components: 'text' }, [
    ['id'],
  ]);

  await recordTable('profile', {
    email: 'text',
    emailConfirmed: 'integer',
    displayName: 'text',
    dayCapacityMin: 'integer',
    adultConfirmed: 'integer',
    deletionRequestedAt: 'text?',
  });
  await recordTable('projectListing', { name: 'text', stage: 'text', role: 'text' });
  await recordTable('dismissal', { recommendationId: 'text', until: 'text' });
}
