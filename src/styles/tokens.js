// Plain data with no imports: the phone app, the console and both Tailwind configurations read it.

const schemeIndependentColors = {
  header: '#181818',
  onHeader: '#FFFFFF',
  headerMuted: '#A8ADB7',
  headerControl: '#303033',
  headerAccent: '#34D399',
  headerWarning: '#FCD34D',
  switchOn: '#059669',
};

export const themeColors = {
  light: {
    ...schemeIndependentColors,
    primary: '#181818',
    onPrimary: '#FFFFFF',
    background: '#F2F2F2',
    surface: '#FFFFFF',
    secondary: '#EDEDF0',
    track: '#E4E4E7',
    thumb: '#FFFFFF',
    muted: '#5F6470',
    divider: '#E7E7E7',
    outline: '#858B96',
    danger: '#B91C1C',
    dangerSurface: '#FEE2E2',
    success: '#047857',
    warning: '#78350F',
    warningSurface: '#FEF3C7',
    info: '#1E40AF',
    infoSurface: '#DBEAFE',
  },
  dark: {
    ...schemeIndependentColors,
    primary: '#F4F4F5',
    onPrimary: '#181818',
    background: '#0B0B0C',
    surface: '#1F1F22',
    secondary: '#323236',
    track: '#323236',
    thumb: '#55555C',
    muted: '#A8ADB7',
    divider: '#323236',
    outline: '#858B96',
    danger: '#F87171',
    dangerSurface: '#3F1416',
    success: '#34D399',
    warning: '#FCD34D',
    warningSurface: '#3B2A08',
    info: '#BFDBFE',
    infoSurface: '#172F66',
  },
};

/** `text` on `fill` is a status pill. `marker` is a map pin or a solid bar, and carries white text. */
export const statusColors = {
  light: {
    assigned: { text: '#3F3F46', fill: '#EDEDF0', marker: '#52525B' },
    en_route: { text: '#1E40AF', fill: '#DBEAFE', marker: '#1D4ED8' },
    on_site: { text: '#065F46', fill: '#D1FAE5', marker: '#047857' },
    paused: { text: '#92400E', fill: '#FEF3C7', marker: '#B45309' },
    completed: { text: '#FFFFFF', fill: '#181818', marker: '#181818' },
    cancelled: { text: '#991B1B', fill: '#FEE2E2', marker: '#B91C1C' },
  },
  dark: {
    assigned: { text: '#E4E4E7', fill: '#3A3A40', marker: '#62626C' },
    en_route: { text: '#BFDBFE', fill: '#172F66', marker: '#2563EB' },
    on_site: { text: '#A7F3D0', fill: '#0A4433', marker: '#047857' },
    paused: { text: '#FDE68A', fill: '#4A3209', marker: '#B45309' },
    completed: { text: '#181818', fill: '#F4F4F5', marker: '#3F3F46' },
    cancelled: { text: '#FECACA', fill: '#5A1A1C', marker: '#B91C1C' },
  },
};

/** Font size and line height in dp. */
export const fontSizes = {
  title: [30, 36],
  heading: [22, 28],
  subheading: [18, 24],
  body: [16, 22],
  supporting: [14, 20],
  label: [12, 16],
};

export const radii = { input: 14, card: 18, sheet: 28 };
