import { sql } from 'kysely';

// Released migrations use these helpers, so what they build must never change.

/**
 * Both databases get the same three column types. Days, instants and JSON are `text`, which sorts
 * by bytes; booleans are `integer`. A trailing `?` allows null.
 */
export function tableBuilder(db, dialect) {
  const types = {
    text: dialect === 'postgres' ? sql`text collate "C"` : 'text',
    integer: 'integer',
    bigint: 'bigint',
  };

  async function table(name, columns, { key = ['id'], indexes = [], unique = [] } = {}) {
    let create = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key);
    for (const [column, type] of Object.entries(columns)) {
      create = create.addColumn(column, types[type.replace('?', '')], (definition) =>
        type.endsWith('?') ? definition : definition.notNull(),
      );
    }
    await create.execute();
    for (const fields of [...indexes, ...unique]) {
      const index = db.schema
        .createIndex(`${name}_${fields.join('_')}`)
        .on(name)
        .columns(fields);
      await (unique.includes(fields) ? index.unique() : index).execute();
    }
  }

  /** A table of synced records. Each of its `indexes` is within the scope. */
  function recordTable(name, columns, indexes = []) {
    const shared = {
      id: 'text',
      scopeId: 'text',
      changeNo: 'bigint',
      createdAt: 'text',
      updatedAt: 'text',
      deletedAt: 'text?',
      deletion: 'text?',
      fieldTimes: 'text?',
    };
    return table(
      name,
      { ...shared, ...columns },
      {
        key: ['id', 'scopeId'],
        indexes: [['changeNo'], ...indexes].map((fields) => ['scopeId', ...fields]),
      },
    );
  }

  return { table, recordTable };
}
