import { type PropsWithChildren, type ReactNode, useDeferredValue } from "react";

/** Mounts `children` after the first paint. For costly content that can come one frame later. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
