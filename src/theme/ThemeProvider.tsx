import { createContext, type ReactElement, type ReactNode } from 'react';

import { palettes, type ColorScheme, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(palettes.dark);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <PaletteContext value={palettes[colorScheme]}>{children}</PaletteContext>;
}
