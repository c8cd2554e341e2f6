export const PAGE_MARGIN = 24;
export const TOOLBAR_BUTTON_ROW_HEIGHT = 48;
/** The strip of empty page between the text and the toolbar's buttons. */
export const TOOLBAR_GUTTER_HEIGHT = 22;
export const TOOLBAR_HEIGHT = TOOLBAR_GUTTER_HEIGHT + TOOLBAR_BUTTON_ROW_HEIGHT;
