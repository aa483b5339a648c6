import type { Palette } from './palettes';

/** The meaning of a colour. `onAccent` and `inverse` are for content on a filled control. */
export type Tone =
  'default' | 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'onAccent' | 'inverse';

const toneColorKeys: Record<Tone, { foreground: keyof Palette; background: keyof Palette }> = {
  default: { foreground: 'text', background: 'surfaceMuted' },
  muted: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  onAccent: { foreground: 'textOnAccent', background: 'accent' },
  inverse: { foreground: 'background', background: 'text' },
};

export function getToneColor(palette: Palette, tone: Tone): string {
  return palette[toneColorKeys[tone].foreground];
}

export function getToneBackground(palette: Palette, tone: Tone): string {
  return palette[toneColorKeys[tone].background];
}
