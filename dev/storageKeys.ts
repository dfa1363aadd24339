/** The localStorage keys of the preview. See dev/README.md. */
export const STORAGE_KEYS = {
  controls: "jawami.preview.controls",
  outputs: "jawami.preview.outputs",
  database: "jawami.preview.database",
  seed: "jawami.preview.seed",
} as const;
