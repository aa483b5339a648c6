import { use } from 'react';

import type { Palette } from './palettes';
import { PaletteContext } from './ThemeProvider';

export function usePalette(): Palette {
  return use(PaletteContext);
}
