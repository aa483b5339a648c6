export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const radii = { badge: 5, control: 12, panel: 12, highlightPanel: 16, sheet: 24, pill: 999 };

export const sizes = { minimumTouchTarget: 44, button: 52, input: 48, screenPadding: 20 };

export const motionMs = { press: 150, transition: 250 };

export const MAX_FONT_SCALE = 2;

/** Caps the system text size for labels in fixed-width chrome, such as tabs and chart columns. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
