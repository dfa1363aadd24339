import { startPreviewServer } from "./server";

/** Serves the preview at `PREVIEW_URL` for a Playwright run, and returns the teardown. */
export default async function setUpPreview(): Promise<() => void> {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
