import { type ReactElement, useRef } from "react";
import { useWindowDimensions } from "react-native";

import { ControlPanel } from "./ControlPanel";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const VERTICAL_MARGIN = 28;

/** The wide layout. The app runs in an iframe, so that its window has a phone's dimensions. */
export function PreviewShell(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { height } = useWindowDimensions();
  const scale = Math.min(1, (height - 2 * VERTICAL_MARGIN) / PHONE_HEIGHT);
  return (
    <main className="shell">
      <div className="phone" style={{ scale }}>
        <iframe
          ref={frameRef}
          title="Jawami"
          src="?frame=off&insets=phone"
          width={PHONE_WIDTH}
          height={PHONE_HEIGHT}
          onLoad={(event) => event.currentTarget.focus()}
        />
      </div>
      <ControlPanel getPreviewApi={() => frameRef.current?.contentWindow?.jawamiPreview} />
    </main>
  );
}
