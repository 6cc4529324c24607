/**
 * A failure that the user can act on. `code` selects the message that the user sees
 * (`errors.<code>` in any translation namespace) and `details` fills its placeholders.
 */
export class UserFacingError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'UserFacingError';
    this.code = code;
    this.details = details;
  }
}
