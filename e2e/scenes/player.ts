import { EXPLAINED_ID, LONGEST_ID } from "@/test/supplications";

import { EXPLANATION_URL, selectExplanation, serveExplanation } from "../support/explanations";
import { playToFourthWord } from "./reader";
import type { Scene } from "./scene";

const EXPLAINED_SEED = { settings: { last_page: EXPLAINED_ID } };

export const PLAYER_SCENES: Scene[] = [
  {
    name: "player",
    isScreen: true,
    async arrange(app) {
      await playToFourthWord(app);
      await app.pressButton("openPlayer");
    },
    getTarget: (app) => app.getSheet().getByTestId("spoken-word"),
  },
  {
    name: "player-longest-with-options",
    seed: {
      settings: { last_page: LONGEST_ID, repeat: "one", auto_next: true, playback_rate: 0.75 },
    },
    arrange: (app) => app.pressButton("openPlayer"),
    getTarget: (app) => app.getButton("repeat_one"),
  },
  {
    name: "player-explanation",
    seed: EXPLAINED_SEED,
    async arrange(app) {
      await serveExplanation(app);
      await selectExplanation(app);
      await app.audio.expectPlaying(EXPLANATION_URL);
      await app.audio.freezeAt(0);
    },
    getTarget: (app) => app.getText("inArabic"),
  },
  {
    name: "player-explanation-loading",
    seed: EXPLAINED_SEED,
    controls: { network: "timeout" },
    arrange: selectExplanation,
    getTarget: (app) => app.getText("explanation_loading"),
  },
  {
    name: "player-explanation-offline",
    isScreen: true,
    seed: EXPLAINED_SEED,
    controls: { network: "offline" },
    arrange: selectExplanation,
    getTarget: (app) => app.getText("explanation_offline"),
  },
  {
    name: "player-explanation-error",
    seed: EXPLAINED_SEED,
    controls: { network: "httpError" },
    arrange: selectExplanation,
    getTarget: (app) => app.getText("explanation_error"),
  },
  {
    name: "mini-player-explanation-error",
    seed: EXPLAINED_SEED,
    controls: { network: "httpError" },
    async arrange(app) {
      await selectExplanation(app);
      await app.pressButton("closePlayer");
    },
    getTarget: (app) => app.getByTestId("mini-player").getByText(app.t("explanationUnavailable")),
  },
];
