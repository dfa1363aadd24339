import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

type PreviewServer = { url: string; close: () => void };

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

function exportPreview(outputDirectory: string): void {
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", outputDirectory, "./dev"],
    { cwd: PROJECT_DIRECTORY, stdio: ["ignore", "ignore", "inherit"] },
  );
}

/**
 * Exports the preview for production and serves it with Range support.
 *
 * - `PREVIEW_OUTPUT_DIRECTORY`: the export's directory, relative to `dev/`. Default: `dist`.
 * - `PREVIEW_PORT`: the server's port. Default: any free port.
 * - `PREVIEW_SKIP_EXPORT=1`: serves the previous export.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputPath = process.env.PREVIEW_OUTPUT_DIRECTORY ?? "dist";
  const outputDirectory = path.resolve(PROJECT_DIRECTORY, "dev", outputPath);
  if (process.env.PREVIEW_SKIP_EXPORT !== "1") exportPreview(outputDirectory);

  const server = createServer(sirv(outputDirectory));
  await once(server.listen(Number(process.env.PREVIEW_PORT ?? 0), "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
