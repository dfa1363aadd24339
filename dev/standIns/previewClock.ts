import dayjs from "dayjs";

import { controlsStore } from "../previewState";

/** Returns the system time plus the `dayOffset` control, in milliseconds since the epoch. */
export function getPreviewNowMs(): number {
  return dayjs().add(controlsStore.getState().dayOffset, "day").valueOf();
}
