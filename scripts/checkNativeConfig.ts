import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "assets/images"];
const projectDirectory = mkdtempSync(path.join(tmpdir(), "jawami-prebuild-"));

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readFileSync(path.join(projectDirectory, "ios/Jawami", fileName), "utf8"));
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
}

/** Returns the short names of the permissions that the manifest requests and that it removes. */
async function readPermissions(): Promise<{ requested: string[]; blocked: string[] }> {
  const permissions = (await readManifest()).manifest["uses-permission"] ?? [];
  const getNames = (isBlocked: boolean): string[] =>
    permissions
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  return { requested: getNames(false), blocked: getNames(true) };
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("iOS declares audio as its only background mode", () => {
  assert.deepEqual(readPlist("Info.plist").UIBackgroundModes, ["audio"]);
});

test("iOS declares no microphone use", () => {
  assert.equal(readPlist("Info.plist").NSMicrophoneUsageDescription, undefined);
});

test("iOS has no push entitlement", () => {
  assert.equal(readPlist("Jawami.entitlements")["aps-environment"], undefined);
});

test("iOS leaves the layout direction to I18nManager", () => {
  const directionKeys = Object.keys(readPlist("Info.plist")).filter((key) =>
    /^ExpoLocalization_|^CFBundleLocalizations$/.test(key),
  );
  assert.deepEqual(directionKeys, []);
});

test("Android declares one foreground service, for media playback", async () => {
  const { service = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
  assert.deepEqual(
    service.map(({ $ }) => $["android:foregroundServiceType"]),
    ["mediaPlayback"],
  );
});

test("Android requests only the permissions for playback, streaming and haptics", async () => {
  assert.deepEqual((await readPermissions()).requested, [
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
  ]);
});

test("Android removes the microphone, storage, overlay and push permissions of libraries", async () => {
  assert.deepEqual((await readPermissions()).blocked, [
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
  ]);
});

test("Android's theme wraps text by advances", () => {
  const styles = readFileSync(
    path.join(projectDirectory, "android/app/src/main/res/values/styles.xml"),
    "utf8",
  );
  assert.match(styles, /name="android:textViewStyle">@style\/AppTextView</);
  assert.match(
    styles,
    /<style name="AppTextView"[^>]*>\s*<item name="android:useBoundsForWidth"[^>]*>false</,
  );
});
