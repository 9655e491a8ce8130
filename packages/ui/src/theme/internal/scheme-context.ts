import { createContext } from 'react';
import type { ColorScheme } from '../tokens.ts';

/** Only the root asks the system, so every part of the app changes at the same moment. */
export const SchemeContext = createContext<ColorScheme>('light');
