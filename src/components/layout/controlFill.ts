import { createContext, useContext } from 'react';

import { useTheme } from '../../themes/ThemeProvider';

/** A card changes the fill of the controls on it, because `input` is too close to `surface`. */
export const ControlFillContext = createContext<'input' | 'inputOnSurface'>('input');

export function useControlFill(): string {
  return useTheme().colors[useContext(ControlFillContext)];
}
