import path from "node:path";

import { EXPLAINED_ID, getSupplication, LONGEST_ID } from "@/test/supplications";

import type { AppDriver } from "./AppDriver";

export const EXPLANATION_URL = String(getSupplication(EXPLAINED_ID).explanation_audio_url);

const RESPONSE_BODY_PATH = path.join(
  __dirname,
  "../../assets/recitations",
  getSupplication(LONGEST_ID).recitation_file,
);

/** Answers `EXPLANATION_URL` with a local audio file. The latest interception applies. */
export async function serveExplanation(app: AppDriver): Promise<void> {
  await app.page.route(EXPLANATION_URL, (route) => route.fulfill({ path: RESPONSE_BODY_PATH }));
}

/** Answers `url` with HTTP 503. */
export async function failRequests(app: AppDriver, url: string): Promise<void> {
  app.expectedErrors.push(/status of 503/);
  await app.page.route(url, (route) => route.fulfill({ status: 503 }));
}

export async function selectExplanation(app: AppDriver): Promise<void> {
  await app.pressButton("openPlayer");
  await app.getByRole("radio", "track_explanation").click();
}
