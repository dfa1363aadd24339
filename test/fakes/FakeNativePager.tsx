import { Children, Component, createRef } from "react";
import { Platform } from "react-native";
import PagerView, { type PagerViewOnPageSelectedEvent } from "react-native-pager-view";

import type { PagerHandle, PagerProps } from "@/src/types/dependencies";

/** Renders the real `PagerView`, and keeps the page index that its native view would keep. */
export class FakeNativePager extends Component<PagerProps> implements PagerHandle {
  /** Every page index that this pager has shown, in order. */
  readonly shownPageIndices = [this.props.initialPage ?? 0];

  private readonly pagerRef = createRef<PagerView>();

  get pageIndex() {
    return this.shownPageIndices[this.shownPageIndices.length - 1];
  }

  componentDidMount() {
    if (Platform.OS === "android") this.emitPageSelected();
  }

  setPageWithoutAnimation = (pageIndex: number) => {
    this.pagerRef.current?.setPageWithoutAnimation(pageIndex);
    this.selectPage(pageIndex);
  };

  /** Page indices stay logical in a right-to-left pager, where the next page is a swipe right. */
  swipe(direction: "left" | "right") {
    const forwardDirection = this.props.layoutDirection === "rtl" ? "right" : "left";
    this.selectPage(this.pageIndex + (direction === forwardDirection ? 1 : -1));
  }

  render() {
    return <PagerView ref={this.pagerRef} {...this.props} />;
  }

  private selectPage(pageIndex: number) {
    const hasPage = pageIndex >= 0 && pageIndex < Children.count(this.props.children);
    if (!hasPage || pageIndex === this.pageIndex) return;
    this.shownPageIndices.push(pageIndex);
    this.emitPageSelected();
  }

  private emitPageSelected() {
    const event = { nativeEvent: { position: this.pageIndex } } as PagerViewOnPageSelectedEvent;
    queueMicrotask(() => this.pagerRef.current?.props.onPageSelected?.(event));
  }
}
