import { INDEX_SCENES } from "./catalog";
import { FAILURE_SCENES } from "./failures";
import { LESSON_SCENES } from "./lesson";
import { LIST_SCENES } from "./lists";
import { PLAYER_SCENES } from "./player";
import { QUIZ_SCENES } from "./quiz";
import { READER_SCENES } from "./reader";
import { REVIEW_SCENES } from "./review";
import type { Scene } from "./scene";
import { SETTINGS_SCENES } from "./settings";

export const SCENES: Scene[] = [
  ...READER_SCENES,
  ...PLAYER_SCENES,
  ...INDEX_SCENES,
  ...LIST_SCENES,
  ...REVIEW_SCENES,
  ...QUIZ_SCENES,
  ...LESSON_SCENES,
  ...SETTINGS_SCENES,
  ...FAILURE_SCENES,
];
