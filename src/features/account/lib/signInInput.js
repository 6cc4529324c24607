import { UserFacingError } from '../../../shared/lib/errors';

export const CODE_LENGTH = 6;
const EMAIL_PATTERN = /^[!-?A-~]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** Returns the address in the server's form. NFKC converts what a Japanese keyboard types. */
export function parseEmail(input) {
  const email = input.normalize('NFKC').trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    throw new UserFacingError('invalid_email', 'email must have the form name@domain.tld');
  }
  return email;
}

/** Returns the code in typed or pasted text, or the digits so far if it has no complete code. */
export function extractCode(input) {
  const text = input.normalize('NFKC');
  const digitGroups = text.match(/\d+/g) ?? [];
  return digitGroups.find((group) => group.length === CODE_LENGTH) ?? digitGroups.join('');
}

export function parseCode(input) {
  const code = extractCode(input);
  if (code.length !== CODE_LENGTH) {
    throw new UserFacingError('incomplete_code', `code must have ${CODE_LENGTH} digits`);
  }
  return code;
}
