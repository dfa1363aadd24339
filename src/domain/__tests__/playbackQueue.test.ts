import { areQueuesEqual, createListQueue, findRetainedId, getIdAt } from "../playbackQueue";

const catalog = [{ id: 1 }, { id: 2 }, { id: 3 }];
const createQueue = (...supplicationIds) => ({ listId: "morning", supplicationIds });

describe("createListQueue", () => {
  test("keeps the list's order and omits IDs that are not in the catalog", () => {
    const list = { id: "morning", supplicationIds: [3, 73, 1] };

    expect(createListQueue(list, catalog)).toEqual(createQueue(3, 1));
  });

  test("returns null for an empty list", () => {
    expect(createListQueue({ id: "morning", supplicationIds: [] }, catalog)).toBeNull();
  });
});

test.each([
  ["the same IDs", createQueue(1, 2), true],
  ["another order", createQueue(2, 1), false],
  ["an appended ID", createQueue(1, 2, 3), false],
  ["another listId", { ...createQueue(1, 2), listId: null }, false],
])("areQueuesEqual with %s", (_case, queue, expected) => {
  expect(areQueuesEqual(createQueue(1, 2), queue)).toBe(expected);
});

test.each([
  [1, 2],
  [3, 5],
  [-1, 9],
])("getIdAt wraps index %i to ID %i", (index, expectedId) => {
  expect(getIdAt(createQueue(5, 2, 9), index)).toBe(expectedId);
});

test.each([
  ["the ID itself when it is retained", createQueue(2, 1), 2],
  ["the first retained successor", createQueue(4, 1), 4],
  ["null when no successor is retained", createQueue(1), null],
])("findRetainedId returns %s", (_case, newQueue, expectedId) => {
  expect(findRetainedId(createQueue(1, 2, 3, 4), newQueue, 2)).toBe(expectedId);
});
