import { reorderSubset } from "@/src/domain/arrays";
import type { Database } from "@/src/types/dependencies";
import type { UserList } from "@/src/types/models";

type ListRow = Omit<UserList, "supplicationIds"> & { supplication_ids_json: string };

function readItemIds(database: Database, listId: string): number[] {
  return database
    .getAllSync<{ supplication_id: number }>(
      "SELECT supplication_id FROM list_item WHERE list_id = ? ORDER BY position",
      listId,
    )
    .map((row) => row.supplication_id);
}

/** Sets the position of each of `supplicationIds` to its index, inserting the missing items. */
function writeItems(database: Database, listId: string, supplicationIds: readonly number[]): void {
  // SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.
  database.runSync(
    `INSERT INTO list_item (list_id, supplication_id, position)
     SELECT ?, value, key FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET position = excluded.position`,
    listId,
    JSON.stringify(supplicationIds),
  );
}

/** Returns the lists in order. Their items include supplications that have left the catalog. */
export function readLists(database: Database): UserList[] {
  // One row per list, not per item: each row is copied separately from native code.
  return database
    .getAllSync<ListRow>(
      `SELECT id, name, created_at,
         (SELECT json_group_array(supplication_id ORDER BY list_item.position)
          FROM list_item WHERE list_id = user_list.id) AS supplication_ids_json
       FROM user_list ORDER BY position`,
    )
    .map(({ supplication_ids_json, ...list }) => ({
      ...list,
      supplicationIds: JSON.parse(supplication_ids_json) as number[],
    }));
}

/** Stores `list` with its items, after the existing lists. */
export function createList(database: Database, list: UserList): void {
  database.withTransactionSync(() => {
    database.runSync(
      `INSERT INTO user_list (id, name, created_at, position)
       SELECT ?, ?, ?, coalesce(max(position) + 1, 0) FROM user_list`,
      list.id,
      list.name,
      list.created_at,
    );
    writeItems(database, list.id, list.supplicationIds);
  });
}

export function renameList(database: Database, listId: string, name: string): void {
  database.runSync("UPDATE user_list SET name = ? WHERE id = ?", name, listId);
}

/** Foreign keys delete the list's items and set `list_id` to null in its quiz sessions. */
export function deleteList(database: Database, listId: string): void {
  database.runSync("DELETE FROM user_list WHERE id = ?", listId);
}

/** A stored list that `listIds` omits keeps its index. */
export function reorderLists(database: Database, listIds: readonly string[]): void {
  database.withTransactionSync(() => {
    const storedIds = database
      .getAllSync<{ id: string }>("SELECT id FROM user_list ORDER BY position")
      .map((row) => row.id);
    database.runSync(
      `UPDATE user_list SET position = ordered.key
       FROM json_each(?) AS ordered WHERE user_list.id = ordered.value`,
      JSON.stringify(reorderSubset(storedIds, listIds)),
    );
  });
}

/**
 * Inserts `supplicationId` at `index` of the stored `supplicationIds`, by default at the end.
 * Does nothing if the list already contains it.
 */
export function addListItem(
  database: Database,
  listId: string,
  supplicationId: number,
  index?: number,
): void {
  database.withTransactionSync(() => {
    const supplicationIds = readItemIds(database, listId);
    if (supplicationIds.includes(supplicationId)) return;
    supplicationIds.splice(index ?? supplicationIds.length, 0, supplicationId);
    writeItems(database, listId, supplicationIds);
  });
}

export function removeListItem(database: Database, listId: string, supplicationId: number): void {
  database.runSync(
    "DELETE FROM list_item WHERE list_id = ? AND supplication_id = ?",
    listId,
    supplicationId,
  );
}

/** A stored item that `supplicationIds` omits keeps its index. */
export function reorderListItems(
  database: Database,
  listId: string,
  supplicationIds: readonly number[],
): void {
  database.withTransactionSync(() => {
    writeItems(database, listId, reorderSubset(readItemIds(database, listId), supplicationIds));
  });
}
