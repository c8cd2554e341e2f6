export const PAGE_MARGIN = 24;
export const TOOLBAR_HEIGHT = 48;
