export const spacing = { gutter: 16, cardGap: 10, cardPadding: 14 };

export const radii = { badge: 6, input: 10, card: 12, button: 12, summaryCard: 18, sheet: 24, round: 999 };

export const sizes = { touchTarget: 44, control: 48, stripe: 4, maxContentWidth: 720 };

/** Keeps a column of content readable on a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' };

/** Without these, an iPhone turns to portrait whenever a Modal opens. */
export const MODAL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
