/** The archive holds only this zoom level. Nothing is drawn below it. */
export const TILE_ZOOM = 12;
export const MAX_ZOOM = 17;

export const OVERLAY_SOURCE_ID = 'overlay';
export const LABEL_FONT = 'AtkinsonHyperlegibleNext-Bold';
/** At the normal text size. */
export const MARKER_RADIUS_PIXELS = 12;
