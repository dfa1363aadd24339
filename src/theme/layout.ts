export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
/** How far a card reaches up into the colored header above it. */
export const CARD_OVERLAP = 48;
export const BUTTON_RADIUS = 16;
export const BUTTON_HEIGHT = 54;
export const TOUCH_TARGET = 48;
export const MOTION_MS = 220;

/** The content column: full width on a phone, centered on a tablet. */
export const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

export const PADDED_COLUMN = { ...COLUMN, paddingHorizontal: SCREEN_MARGIN } as const;
