const LIGHT_TONES = {
  neutral: { text: '#5f6774', tint: '#f3f4f6' },
  blue: { text: '#1d4ed8', tint: '#e3edff' },
  violet: { text: '#6d28d9', tint: '#efe9fe' },
  green: { text: '#047857', tint: '#dcf7ea' },
  amber: { text: '#a14a08', tint: '#fff1d6' },
  red: { text: '#c81e1e', tint: '#fde8e8' },
};

const DARK_TONES = {
  neutral: { text: '#9ca3af', tint: '#262626' },
  blue: { text: '#7db1ff', tint: '#1c2a44' },
  violet: { text: '#bba5fd', tint: '#2b2442' },
  green: { text: '#4ade80', tint: '#173024' },
  amber: { text: '#fbbf24', tint: '#382c14' },
  red: { text: '#f98a8a', tint: '#3b2020' },
};

const SHARED_COLORS = {
  primary: '#2563eb',
  danger: '#c81e1e',
  onPrimary: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  photoBackground: '#000000',
};

export const lightTheme = {
  isDark: false,
  tones: LIGHT_TONES,
  colors: {
    ...SHARED_COLORS,
    page: '#f9fafb',
    card: '#ffffff',
    border: '#e5e7eb',
    input: '#f3f4f6',
    text: '#111827',
    secondaryText: '#5f6774',
    summaryCard: '#0f172a',
    syncPill: '#111827',
  },
};

export const darkTheme = {
  isDark: true,
  tones: DARK_TONES,
  colors: {
    ...SHARED_COLORS,
    page: '#111111',
    card: '#1a1a1a',
    border: '#2e2e2e',
    input: '#262626',
    text: '#f9fafb',
    secondaryText: '#9ca3af',
    summaryCard: '#172036',
    syncPill: '#374151',
  },
};

/** The theme of content on a summary card, which is dark in both themes. */
export const summaryTheme = {
  ...darkTheme,
  tones: { ...DARK_TONES, neutral: { text: '#cbd5e1', tint: '#2b364d' }, blue: { text: '#7db1ff', tint: '#20345a' } },
  colors: { ...darkTheme.colors, border: '#2b364d', input: '#334155', secondaryText: '#a8b3c7' },
};
