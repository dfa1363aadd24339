import { cleanupAsync, render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/src/App";

import { runInAct } from "./clock";
import { createDevice, type Device, type DeviceOptions, WINDOW_SIZE } from "./device";

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, ...WINDOW_SIZE },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export async function terminateApp() {
  await cleanupAsync();
}

/** Starts the app on `device`, after terminating it if it is running. */
export async function launchApp(device: Device) {
  await terminateApp();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App dependencies={device} />
    </SafeAreaProvider>,
  );
  await runInAct(() => {});
}

/** Starts the app on a new device. */
export async function renderApp(options?: DeviceOptions) {
  const device = await createDevice(options);
  await launchApp(device);
  return device;
}
