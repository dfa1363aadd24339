import { isolateText } from "@/src/i18n/bidi";

import { useList } from "./useLists";
import { usePlayback } from "./usePlayback";
import { useTranslation } from "./useTranslation";

type QueuePosition = {
  /** Null if the queue is the whole catalog, or a list that does not hold the supplication. */
  listName: string | null;
  positionLabel: string;
};

export function useQueuePosition(supplicationId: number): QueuePosition {
  const { t } = useTranslation();
  const { listId, supplicationIds } = usePlayback((state) => state.queue);
  const list = useList(supplicationIds.includes(supplicationId) ? listId : null);
  return {
    listName: list && isolateText(list.name),
    positionLabel: t("position", {
      position: supplicationIds.indexOf(supplicationId) + 1,
      total: supplicationIds.length,
    }),
  };
}
