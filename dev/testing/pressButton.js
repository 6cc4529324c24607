import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the button whose accessibility label is `label` and renders the resulting updates. */
export async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(50);
}
