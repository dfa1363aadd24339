/** The two flags that React Native persists, and the direction that it derives from them. */
export class FakeI18nManager {
  private isRtlAllowed = true;
  private isRtlForced = false;

  constructor(private readonly isDeviceRtl: boolean) {}

  allowRTL = (isAllowed: boolean) => {
    this.isRtlAllowed = isAllowed;
  };

  forceRTL = (isForced: boolean) => {
    this.isRtlForced = isForced;
  };

  /** Returns the direction of the native views after the next launch or reload. */
  getNextDirection() {
    return this.isRtlForced || (this.isRtlAllowed && this.isDeviceRtl) ? "rtl" : "ltr";
  }
}
