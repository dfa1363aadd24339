import { useIsFocused } from "@react-navigation/native";
import {
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from "react";

/**
 * Mounts a tab's screen `delayMs` after startup, or at its first visit if that is sooner. Unlike
 * the navigator's `preload`, it renders in a transition, which input can interrupt.
 */
export function PreloadedTab({
  delayMs,
  children,
}: PropsWithChildren<{ delayMs: number }>): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return isMounted ? children : null;
}
