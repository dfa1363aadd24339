// All paths are relative to the project's root directory.
export const ENTRIES_DIRECTORY = "content/supplications";
export const RECORDINGS_DIRECTORY = "content/recordings";
export const NAMES_FILE = "content/names.yaml";

export const RECITATIONS_DIRECTORY = "assets/recitations";
export const CATALOG_FILE = "src/data/supplications.json";
export const ASSET_MAP_FILE = "src/data/recitationAssets.ts";
