import { createContext, use } from 'react';

import { safelightTheme, type Theme } from './palettes';

/** Red unless told otherwise: a mistake must never light up a darkroom. */
export const ThemeContext = createContext<Theme>(safelightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
