import { MAX_LIST_NAME_LENGTH } from "@/src/domain/listName";
import {
  addListItem,
  createList,
  deleteList,
  readLists,
  removeListItem,
  renameList,
  reorderListItems,
  reorderLists,
} from "@/src/storage/lists";
import { readAllProgress, saveProgress } from "@/src/storage/progress";
import { readLatestQuizSessions, saveQuizSession } from "@/src/storage/quizSessions";
import { failWrites, openPreparedDatabase } from "@/test/database";
import { buildList, buildProgress, buildQuizSession } from "@/test/records";

let database;

beforeEach(async () => {
  database = await openPreparedDatabase();
  createList(database, buildList({ id: "a", supplicationIds: [5, 2, 9] }));
  createList(database, buildList({ id: "b", supplicationIds: [2] }));
  createList(database, buildList({ id: "c" }));
});

const readListIds = () => readLists(database).map((list) => list.id);
const readList = (listId) => readLists(database).find((list) => list.id === listId);
const readItemIds = (listId) => readList(listId).supplicationIds;

describe("readLists", () => {
  test("returns lists and items in insertion order", () => {
    expect(readLists(database).map((list) => list.supplicationIds)).toEqual([[5, 2, 9], [2], []]);
  });

  test("reads 200 lists of 50 items with one query", () => {
    const supplicationIds = Array.from({ length: 50 }, (_, index) => 50 - index);
    const lists = Array.from({ length: 200 }, (_, index) =>
      buildList({ id: `list-${index}`, supplicationIds }),
    );
    lists.forEach((list) => createList(database, list));
    const getAllSync = jest.fn(database.getAllSync);

    expect(readLists({ getAllSync }).slice(3)).toEqual(lists);
    expect(getAllSync).toHaveBeenCalledTimes(1);
  });
});

describe("createList", () => {
  test("appends after an earlier list was deleted", () => {
    deleteList(database, "a");
    deleteList(database, "b");

    createList(database, buildList({ id: "d" }));

    expect(readListIds()).toEqual(["c", "d"]);
  });

  test.each([
    "أَذْكَار الصباح",
    `L'aube "douce"`,
    "%{name}",
    "'); DROP TABLE user_list; --",
    "007",
    "🌙".repeat(MAX_LIST_NAME_LENGTH),
  ])("stores the name %s as typed", (name) => {
    createList(database, buildList({ id: "d", name }));

    expect(readList("d").name).toBe(name);
  });

  test.each(["", " ", "a".repeat(MAX_LIST_NAME_LENGTH + 1)])("rejects the name %p", (name) => {
    expect(() => createList(database, buildList({ id: "d", name }))).toThrow("CHECK constraint");
  });

  test("stores no list when one of its items fails", () => {
    failWrites(database, { table: "list_item", condition: "NEW.supplication_id = 8" });

    expect(() => createList(database, buildList({ id: "d", supplicationIds: [7, 8] }))).toThrow(
      "Simulated write failure",
    );

    expect(readListIds()).toEqual(["a", "b", "c"]);
  });
});

test("renameList renames one list", () => {
  renameList(database, "b", "Soir");

  expect(readLists(database).map((list) => list.name)).toEqual(["Morning", "Soir", "Morning"]);
});

describe("deleteList", () => {
  test("deletes the items of that list only", () => {
    deleteList(database, "a");

    expect(database.getAllSync("SELECT list_id FROM list_item")).toEqual([{ list_id: "b" }]);
  });

  test("keeps progress", () => {
    saveProgress(database, buildProgress({ supplication_id: 5 }));

    deleteList(database, "a");

    expect(readAllProgress(database)).toEqual([buildProgress({ supplication_id: 5 })]);
  });

  test("keeps past scores", () => {
    saveQuizSession(database, buildQuizSession({ scope: "list", list_id: "a" }));

    deleteList(database, "a");

    expect(readLatestQuizSessions(database, 1)).toEqual([
      buildQuizSession({ scope: "list", list_id: null }),
    ]);
  });
});

describe("reorderLists", () => {
  test("stores the given order", () => {
    reorderLists(database, ["c", "a", "b"]);

    expect(readListIds()).toEqual(["c", "a", "b"]);
  });

  test("changes nothing when it fails partway", () => {
    failWrites(database, { table: "user_list", condition: "NEW.id = 'b'" });

    expect(() => reorderLists(database, ["c", "b", "a"])).toThrow("Simulated write failure");

    expect(readListIds()).toEqual(["a", "b", "c"]);
  });
});

describe("addListItem", () => {
  test("appends by default, also after a removal", () => {
    removeListItem(database, "a", 5);

    addListItem(database, "a", 1);

    expect(readItemIds("a")).toEqual([2, 9, 1]);
  });

  test.each([
    [0, [1, 5, 2, 9]],
    [2, [5, 2, 1, 9]],
    [99, [5, 2, 9, 1]],
  ])("inserts at index %i", (index, expectedIds) => {
    addListItem(database, "a", 1, index);

    expect(readItemIds("a")).toEqual(expectedIds);
  });

  test("does not move or duplicate an item that is present", () => {
    addListItem(database, "a", 9, 0);

    expect(readItemIds("a")).toEqual([5, 2, 9]);
  });

  test("rejects an unknown listId", () => {
    expect(() => addListItem(database, "unknown", 1)).toThrow("FOREIGN KEY constraint");
  });
});

test("removeListItem removes the item from one list", () => {
  removeListItem(database, "a", 2);

  expect(readLists(database).map((list) => list.supplicationIds)).toEqual([[5, 9], [2], []]);
});

describe("reorderListItems", () => {
  test("stores the given order", () => {
    reorderListItems(database, "a", [9, 5, 2]);

    expect(readItemIds("a")).toEqual([9, 5, 2]);
  });

  test("keeps an item that has left the catalog at its index", () => {
    reorderListItems(database, "a", [9, 5]);

    expect(readItemIds("a")).toEqual([9, 2, 5]);
  });

  test("does not restore a removed item", () => {
    removeListItem(database, "a", 2);

    reorderListItems(database, "a", [9, 2, 5]);

    expect(readItemIds("a")).toEqual([9, 5]);
  });

  test("changes nothing when it fails partway", () => {
    failWrites(database, { table: "list_item", condition: "NEW.supplication_id = 5" });

    expect(() => reorderListItems(database, "a", [9, 2, 5])).toThrow("Simulated write failure");

    expect(readItemIds("a")).toEqual([5, 2, 9]);
  });
});
