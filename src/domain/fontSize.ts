export const MIN_FONT_PT = 14;
export const MAX_FONT_PT = 40;
export const FONT_STEP_PT = 2;
