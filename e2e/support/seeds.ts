/** SQL for `PreviewSeed.sql`. */

function formatIsoDate(dayOffset: number): string {
  return `strftime('%Y-%m-%dT%H:%M:%S+00:00', 'now', '${dayOffset} days')`;
}

/** Memorizes `supplicationIds` at stage 1. A negative `dueInDays` makes them due. */
export function insertMemorizedProgress(supplicationIds: number[], dueInDays: number): string {
  const rows = supplicationIds.map(
    (id) => `(${id}, 1, ${formatIsoDate(dueInDays - 1)}, 1, ${formatIsoDate(dueInDays)}, 0)`,
  );
  return `INSERT INTO progress (supplication_id, memorized, memorized_at, stage, due_at, lapses)
    VALUES ${rows.join()};`;
}

export function insertLessonProgress(supplicationId: number, phraseIndex: number): string {
  return `INSERT INTO progress (supplication_id, memorized, stage, lapses, lesson_phrase_index)
    VALUES (${supplicationId}, 0, 0, 0, ${phraseIndex});`;
}

/** Appends a list whose ID is its `name`, which must contain no quote. */
export function insertList(name: string, supplicationIds: number[]): string {
  return `INSERT INTO user_list
      SELECT '${name}', '${name}', ${formatIsoDate(0)}, count(*) FROM user_list;
    INSERT INTO list_item
      SELECT '${name}', value, key FROM json_each('${JSON.stringify(supplicationIds)}');`;
}

export function rejectInserts(tableName: string): string {
  return `CREATE TRIGGER reject_insert BEFORE INSERT ON ${tableName}
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END;`;
}
