import { createContext, use } from 'react';

import { lightTheme } from './colors';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return use(ThemeContext);
}
