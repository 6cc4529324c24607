import { UserFacingError } from '../../../shared/lib/errors';

/** Returns a copy of `buttons` with the visibility of the button `id` set to `visible`. */
export function setButtonVisibility(buttons, id, visible) {
  const layout = buttons.map((button) => (button.id === id ? { ...button, visible } : button));
  if (!layout.some((button) => button.visible)) {
    throw new UserFacingError('last_visible_button', `id=${id} is the last visible button`);
  }
  return layout;
}
