export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

const lightColours = {
  primary: '#526674',
  onPrimary: '#FFFFFF',
  tint: '#E8EDF1',
  canvas: '#F9FAFB',
  surface: '#FFFFFF',
  fill: '#F0F2F4',
  hairline: '#EFEFEF',
  outline: '#D3D9DE',
  chartGrey: '#B4BDC5',
  ink: '#1A1D1F',
  muted: '#646B73',
  scrim: '#0B1014',
  alarm: '#B91C1C',
  onAlarm: '#FFFFFF',
};

export type Colour = keyof typeof lightColours;

export interface Palette {
  isDark: boolean;
  colours: Record<Colour, string>;
  tones: Record<Tone, { text: string; fill: string }>;
  shadows: { card: string; raised: string };
}

export const lightPalette: Palette = {
  isDark: false,
  colours: lightColours,
  tones: {
    neutral: { text: '#526674', fill: '#E8EDF1' },
    info: { text: '#2563EB', fill: '#EFF6FF' },
    success: { text: '#047857', fill: '#E6F9F0' },
    warning: { text: '#92400E', fill: '#FFF4E5' },
    danger: { text: '#B91C1C', fill: '#FEF2F2' },
  },
  shadows: {
    card: '0 1px 3px rgba(26, 29, 31, 0.05)',
    raised: '0 4px 12px rgba(26, 29, 31, 0.16)',
  },
};

export const darkPalette: Palette = {
  isDark: true,
  colours: {
    primary: '#A9BDCB',
    onPrimary: '#11161A',
    tint: '#303D48',
    canvas: '#11161A',
    surface: '#1B2228',
    fill: '#252E35',
    hairline: '#35414B',
    outline: '#566572',
    chartGrey: '#6F7E8A',
    ink: '#EEF1F3',
    muted: '#A3ADB6',
    scrim: '#000000',
    // Not the pale red of dark mode's text, which as a band would light up a bedroom.
    alarm: '#B91C1C',
    onAlarm: '#FFFFFF',
  },
  tones: {
    neutral: { text: '#B9CBD8', fill: '#303D48' },
    info: { text: '#93C5FD', fill: '#172A45' },
    success: { text: '#6EE7B7', fill: '#12332A' },
    warning: { text: '#FCD34D', fill: '#3A2C12' },
    danger: { text: '#FCA5A5', fill: '#401C1E' },
  },
  shadows: {
    card: '0 1px 3px rgba(0, 0, 0, 0.3)',
    raised: '0 4px 12px rgba(0, 0, 0, 0.5)',
  },
};
