import { create } from 'zustand';

import { penColors } from '../../../shared/styles/tokens';

export const MIN_PEN_WIDTH = 1;
export const MAX_PEN_WIDTH = 12;

/** The pen is shared by all editors, so the next drawing starts with the last colour and width. */
export const usePenStore = create(() => ({ color: penColors[0], width: 3 }));
