import { matchesFilter } from "@/src/domain/catalogFilter";

const STATUSES = ["new", "memorized", "due"];

test.each([
  ["all", ["new", "memorized", "due"]],
  ["memorized", ["memorized", "due"]],
  ["new", ["new"]],
  ["due", ["due"]],
])("filter %s matches %j", (filter, expectedStatuses) => {
  expect(STATUSES.filter((status) => matchesFilter(status, filter))).toEqual(expectedStatuses);
});
