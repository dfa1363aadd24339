import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath) {
    throw new Error(`No ${EXECUTABLE_NAMES.join(", ")} on PATH: install one or set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Selects the Chromium at `CHROMIUM_PATH` or on PATH, and lets it resolve only the local host. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      "--autoplay-policy=no-user-gesture-required",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    ],
  };
}
