import {
  Children,
  memo,
  type PointerEvent,
  type PropsWithChildren,
  type ReactElement,
  type RefAttributes,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import type { PagerViewOnPageSelectedEvent } from "react-native-pager-view";

import type { PagerHandle, PagerProps } from "@/src/types/dependencies";

const DRAG_SLOP_PX = 10;
const PAGE_TURN_DISTANCE_PX = 48;
const LTR_STEPS_BY_KEY: Record<string, number> = { ArrowRight: 1, ArrowLeft: -1 };

type Props = PagerProps & RefAttributes<PagerHandle>;
type Position = { pageIndex: number; isAnimated: boolean };

/** Returns false while another tab or a sheet covers `element`. */
function isTopmost(element: HTMLElement): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

type PageProps = PropsWithChildren<{ offsetPercent: number; distance: number }>;

/** Like the native pagers, it mounts every page but displays only the current one and its neighbors. */
const PagerPage = memo(function PagerPage({ offsetPercent, distance, children }: PageProps) {
  return (
    <div
      className="pager-page"
      style={{ left: `${offsetPercent}%` }}
      hidden={distance > 1}
      inert={distance > 0}
      aria-hidden={distance > 0}
    >
      {children}
    </div>
  );
});

/** A pager for touch, mouse and arrow keys. One swipe turns at most one page. */
export function PreviewPager({
  ref,
  initialPage = 0,
  layoutDirection,
  onPageSelected,
  style,
  testID,
  children,
}: Props): ReactElement {
  const [position, setPosition] = useState<Position>({ pageIndex: initialPage, isAnimated: false });
  const [dragOffsetPx, setDragOffsetPx] = useState(0);
  const viewportRef = useRef<HTMLDivElement>(null);
  const dragStartRef = useRef<{ x: number; y: number } | null>(null);
  const { pageIndex, isAnimated } = position;
  const pageCount = Children.count(children);
  const directionSign = layoutDirection === "rtl" ? -1 : 1;

  function selectPage(nextIndex: number, isTurnAnimated: boolean): void {
    if (nextIndex === pageIndex || nextIndex < 0 || nextIndex >= pageCount) return;
    setPosition({ pageIndex: nextIndex, isAnimated: isTurnAnimated });
    onPageSelected?.({ nativeEvent: { position: nextIndex } } as PagerViewOnPageSelectedEvent);
  }

  useImperativeHandle(ref, () => ({
    setPageWithoutAnimation: (nextIndex) => selectPage(nextIndex, false),
  }));

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const step = LTR_STEPS_BY_KEY[event.key];
    if (step && !event.altKey && viewportRef.current && isTopmost(viewportRef.current)) {
      selectPage(pageIndex + step * directionSign, true);
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, []);

  function startDrag(event: PointerEvent): void {
    if (event.isPrimary && event.button === 0) {
      dragStartRef.current = { x: event.clientX, y: event.clientY };
    }
  }

  function moveDrag(event: PointerEvent): void {
    const start = dragStartRef.current;
    if (!start || !event.isPrimary || event.buttons === 0) return;
    const offsetPx = event.clientX - start.x;
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) {
      if (Math.abs(offsetPx) < Math.max(DRAG_SLOP_PX, Math.abs(event.clientY - start.y))) return;
      // Capture also retargets the final click, so a drag never presses the control under it.
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    const hasNeighbor = offsetPx * directionSign < 0 ? pageIndex < pageCount - 1 : pageIndex > 0;
    setDragOffsetPx(hasNeighbor ? offsetPx : 0);
  }

  function cancelDrag(): void {
    dragStartRef.current = null;
    setDragOffsetPx(0);
    if (dragOffsetPx !== 0) setPosition({ pageIndex, isAnimated: true });
  }

  function endDrag(event: PointerEvent): void {
    const start = dragStartRef.current;
    cancelDrag();
    if (!start || !event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const offsetPx = event.clientX - start.x;
    if (Math.abs(offsetPx) >= PAGE_TURN_DISTANCE_PX) {
      selectPage(pageIndex - Math.sign(offsetPx) * directionSign, true);
    }
  }

  const trackOffset = `calc(${-pageIndex * directionSign * 100}% + ${dragOffsetPx}px)`;
  return (
    <View style={style} testID={testID}>
      <div
        ref={viewportRef}
        className="pager"
        onPointerDown={startDrag}
        onPointerMove={moveDrag}
        onPointerUp={endDrag}
        onPointerCancel={cancelDrag}
      >
        <div
          className="pager-track"
          data-animated={isAnimated && dragOffsetPx === 0}
          style={{ transform: `translateX(${trackOffset})` }}
        >
          {Children.map(children, (page, index) => (
            <PagerPage
              offsetPercent={index * directionSign * 100}
              distance={Math.min(Math.abs(index - pageIndex), 2)}
            >
              {page}
            </PagerPage>
          ))}
        </div>
      </div>
    </View>
  );
}
