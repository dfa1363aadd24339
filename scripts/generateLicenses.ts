/** Writes the Licenses screen's data from the source maps of the Android and iOS bundles. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

type Notice = { name: string; license: string; copyright: string };
/** A notice with the license file that it was read from. */
type Component = Notice & { licenseFile?: string };

const EXPORT_DIRECTORY = "artifacts/license-export";
const OUTPUT_DIRECTORY = "src/components/about";
const COPYRIGHT_LINE = /^ *Copyright (?!Holder|and ).*$/gm;
const META_COPYRIGHT = "Copyright (c) Meta Platforms, Inc. and affiliates.";
/** Packages of the React Native and Metro repositories, published without a license file. */
const META_PACKAGE_NAME = /^(@react-native\/|metro-)/;
/** A blank line, or the line end before a list item. */
const PARAGRAPH_BREAK = /\n\s*\n|\n(?=\s*(?:\d+[.)]|\*) )/;

/** Dependencies that ship native code only, and so appear in no source map. */
const NATIVE_ONLY_PACKAGES = ["expo-system-ui", "expo-file-system"];

const COMPONENTS_OUTSIDE_NPM: Component[] = [
  {
    name: "Material Icons",
    license: "Apache-2.0",
    copyright: "Copyright Google LLC",
    // Neither the font nor the Android libraries come with their license text.
    licenseFile: "node_modules/typescript/LICENSE.txt",
  },
  {
    name: "AndroidX, Media3",
    license: "Apache-2.0",
    copyright: "Copyright The Android Open Source Project",
  },
  {
    name: "Hermes",
    license: "MIT",
    copyright: META_COPYRIGHT,
  },
];

function findCopyright(licenseFile: string): string | undefined {
  return readFileSync(licenseFile, "utf8")
    .match(COPYRIGHT_LINE)
    ?.map((line) => line.trim())
    .join("\n");
}

function inferCopyright(packageName: string): string {
  return META_PACKAGE_NAME.test(packageName)
    ? META_COPYRIGHT
    : `Copyright the ${packageName} authors`;
}

function readFont(name: string, packageName: string): Component {
  const licenseFile = `node_modules/${packageName}/LICENSE_FONT`;
  const copyright = findCopyright(licenseFile);
  if (!copyright) throw new Error(`No copyright line in licenseFile: ${licenseFile}`);
  return { name, license: "OFL-1.1", copyright, licenseFile };
}

function readPackage(directory: string): Component {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const licenseFile = fileName && path.join(directory, fileName);
  const copyright = (licenseFile && findCopyright(licenseFile)) ?? inferCopyright(name);
  // A font package's code is under its first license; `readFont` covers the font.
  return { name, license: license.split(" AND ")[0], copyright, licenseFile };
}

function findBundledPackageDirectories(): string[] {
  const exportArguments = ["--source-maps", "--no-bytecode", "--output-dir", EXPORT_DIRECTORY];
  execFileSync("npx", ["expo", "export", ...exportArguments], { stdio: "inherit" });
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".map"))
    .flatMap(
      (file): string[] =>
        JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), "utf8")).sources,
    )
    .flatMap(
      (source) => source.match(/node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/)?.[0] ?? [],
    );
}

/** Returns the terms without their copyright lines, with one line per paragraph or list item. */
function readLicenseText(licenseFile: string): string {
  return readFileSync(licenseFile, "utf8")
    .replace(COPYRIGHT_LINE, "")
    .replace(/^[-=]{3,}\s*$/gm, "")
    .split(PARAGRAPH_BREAK)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");
}

function collectLicenseTexts(components: Component[]): Record<string, string> {
  const licenseIds = [...new Set(components.map(({ license }) => license))].sort();
  return Object.fromEntries(
    licenseIds.map((licenseId) => {
      const licenseFile = components.find(
        (component) => component.license === licenseId && component.licenseFile,
      )?.licenseFile;
      if (!licenseFile) throw new Error(`No license file for licenseId: ${licenseId}`);
      return [licenseId, readLicenseText(licenseFile)];
    }),
  );
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

const packages = [
  ...new Set([
    ...findBundledPackageDirectories(),
    ...NATIVE_ONLY_PACKAGES.map((name) => `node_modules/${name}`),
  ]),
].map(readPackage);
const packagesByName = new Map(packages.map((component) => [component.name, component]));
const components = [
  readFont("Amiri (Jawami)", "@expo-google-fonts/amiri"),
  readFont("Readex Pro", "@expo-google-fonts/readex-pro"),
  ...COMPONENTS_OUTSIDE_NPM,
  ...[...packagesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, "en"),
  ),
];

writeJson(
  "licenses.json",
  components.map(({ name, license, copyright }): Notice => ({ name, license, copyright })),
);
writeJson("licenseTexts.json", collectLicenseTexts(components));
