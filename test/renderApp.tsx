import { cleanupAsync, render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/src/App";

import { runInAct } from "./clock";
import { createDevice, type Device, type DeviceOptions, WINDOW_SIZE } from "./device";

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, ...WINDOW_SIZE },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let runningDependencies: Device | undefined;

async function mountApp(dependencies: Device) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
  await runInAct(() => {});
}

/** Ends the process: its views, listeners and audio. */
export async function terminateApp() {
  await cleanupAsync();
  runningDependencies?.appState.removeAllListeners();
  runningDependencies?.player.removeAllListeners();
  runningDependencies?.player.pause();
  runningDependencies = undefined;
}

/** Starts the app on `device`, after terminating it if it is running. */
export async function launchApp(device: Device) {
  await terminateApp();
  // Like an entry point, each process has its own dependencies object.
  runningDependencies = { ...device };
  await mountApp(runningDependencies);
}

/** Unmounts and mounts the app in the same process, as Android does when it recreates an activity. */
export async function recreateActivity() {
  await cleanupAsync();
  await mountApp(runningDependencies!);
}

/** Starts the app on a new device. */
export async function renderApp(options?: DeviceOptions) {
  const device = await createDevice(options);
  await launchApp(device);
  return device;
}
