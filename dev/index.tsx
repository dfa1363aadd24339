import { registerRootComponent } from "expo";

import { App } from "@/src/App";

import { AppViewport } from "./components/AppViewport";
import { PreviewShell } from "./components/PreviewShell";
import { createPreviewDependencies } from "./createPreviewDependencies";
import { alignLeftTextToStart } from "./standIns/previewTextAlignment";

const searchParams = new URLSearchParams(location.search);
const wideWindowQuery = matchMedia("(min-width: 880px)");
const isFrameAllowed = searchParams.get("frame") !== "off";

async function startApp(): Promise<void> {
  const { dependencies, previewApi } = await createPreviewDependencies();
  window.jawamiPreview = previewApi;
  alignLeftTextToStart();
  registerRootComponent(() => (
    <AppViewport insetsName={searchParams.get("insets") ?? "none"}>
      <App dependencies={dependencies} />
    </AppViewport>
  ));
}

if (isFrameAllowed) wideWindowQuery.addEventListener("change", () => location.reload());

if (isFrameAllowed && wideWindowQuery.matches) {
  registerRootComponent(PreviewShell);
} else {
  void startApp();
}
