import * as storage from "@/src/storage/lists";
import type { Database } from "@/src/types/dependencies";
import type { UserList } from "@/src/types/models";

import { LISTS_QUERY } from "./useLists";
import { useServices } from "./useServices";
import { writeAndRefresh } from "./useStoredQuery";

/** Each action returns false or null if its write failed. */
type ListActions = {
  createList: (name: string, supplicationIds: number[]) => UserList | null;
  renameList: (listId: string, name: string) => boolean;
  deleteList: (listId: string) => boolean;
  reorderLists: (lists: UserList[]) => boolean;
  reorderItems: (listId: string, supplicationIds: number[]) => boolean;
  toggleItem: (list: UserList, supplicationId: number) => boolean;
  removeItemWithUndo: (list: UserList, supplicationId: number) => boolean;
};

export function useListActions(): ListActions {
  const services = useServices();

  const writeLists = (write: (database: Database) => void): boolean => {
    if (!writeAndRefresh(services, [LISTS_QUERY], write)) return false;
    services.playback.syncLists(services.queryClient.getQueryData([LISTS_QUERY.key]) ?? []);
    return true;
  };
  const addItem = (listId: string, supplicationId: number, index?: number): boolean =>
    writeLists((database) => storage.addListItem(database, listId, supplicationId, index));
  const removeItem = (listId: string, supplicationId: number): boolean =>
    writeLists((database) => storage.removeListItem(database, listId, supplicationId));

  return {
    createList: (name, supplicationIds) => {
      const id = services.dependencies.createUuid();
      const list = { id, name, created_at: services.getNow().format(), supplicationIds };
      return writeLists((database) => storage.createList(database, list)) ? list : null;
    },
    renameList: (listId, name) =>
      writeLists((database) => storage.renameList(database, listId, name)),
    deleteList: (listId) => {
      // A pending Undo could otherwise add an item to the deleted list.
      services.messageStore.dismissMessage();
      return writeLists((database) => storage.deleteList(database, listId));
    },
    reorderLists: (lists) => {
      const listIds = lists.map((list) => list.id);
      return writeLists((database) => storage.reorderLists(database, listIds));
    },
    reorderItems: (listId, supplicationIds) =>
      writeLists((database) => storage.reorderListItems(database, listId, supplicationIds)),
    toggleItem: (list, supplicationId) =>
      list.supplicationIds.includes(supplicationId)
        ? removeItem(list.id, supplicationId)
        : addItem(list.id, supplicationId),
    removeItemWithUndo: (list, supplicationId) => {
      // The stored list can hold entries that left the catalog, which `list` omits.
      const storedList = storage.readLists(services.database).find(({ id }) => id === list.id);
      const index = storedList?.supplicationIds.indexOf(supplicationId);
      if (!removeItem(list.id, supplicationId)) return false;
      services.messageStore.showMessage("removedFromList", () =>
        addItem(list.id, supplicationId, index),
      );
      return true;
    },
  };
}
