import { useNavigation } from "@react-navigation/native";
import { type RefObject, useEffect, useRef, useState } from "react";

import { getItemAt } from "@/src/domain/getItemAt";
import type { PagerHandle, PagerProps } from "@/src/types/dependencies";

import { useServices } from "./useServices";

type PagerSync = Required<Pick<PagerProps, "initialPage" | "onPageSelected">> & {
  ref: RefObject<PagerHandle | null>;
};

/**
 * Returns the pager props that keep it and the playback controller on the same page. It uses no
 * React state, because a render of the pager visits every page.
 */
export function usePagerSync(supplicationIds: readonly number[]): PagerSync {
  const navigation = useNavigation();
  const { playback, dependencies } = useServices();
  const { appState } = dependencies;
  const [initialPage] = useState(() =>
    supplicationIds.indexOf(playback.store.getState().visibleId),
  );
  const pagerRef = useRef<PagerHandle>(null);
  const pagerIndexRef = useRef(initialPage);

  useEffect(() => {
    const getVisibleIndex = (): number =>
      supplicationIds.indexOf(playback.store.getState().visibleId);
    const movePager = (): void => {
      pagerIndexRef.current = getVisibleIndex();
      pagerRef.current?.setPageWithoutAnimation(pagerIndexRef.current);
    };

    const unsubscribeFromStore = playback.store.subscribe((state, previousState) => {
      // Another queue gets a new pager.
      const isSameQueue = state.queue.supplicationIds === supplicationIds;
      const hasMoved = state.visibleId !== previousState.visibleId;
      if (isSameQueue && hasMoved && getVisibleIndex() !== pagerIndexRef.current) movePager();
    });
    // A covered or backgrounded pager can drop the command, so it is repeated on return.
    const unsubscribeFromFocus = navigation.addListener("focus", movePager);
    const appStateSubscription = appState.addEventListener("change", (status) => {
      if (status === "active") movePager();
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
      appStateSubscription.remove();
    };
  }, [supplicationIds, playback, navigation, appState]);

  return {
    ref: pagerRef,
    initialPage,
    onPageSelected: ({ nativeEvent: { position } }) => {
      // Off screen, an event is the late result of a command and could name an earlier page.
      if (!navigation.isFocused() || appState.currentState === "background") return;
      pagerIndexRef.current = position;
      playback.showPage(getItemAt(supplicationIds, position));
    },
  };
}
