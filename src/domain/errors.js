/** An error whose `message` is written for the user. `field` names the form field that caused it. */
export class UserFacingError extends Error {
  constructor(message, { field = null, cause } = {}) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.field = field;
  }
}

const SAVE_FAILURE_MESSAGE = 'Could not save. Check that the phone has free space, then try again.';

/** Returns the message of a UserFacingError, and `fallbackMessage` for any other `error`. */
export function getErrorMessage(error, fallbackMessage = SAVE_FAILURE_MESSAGE) {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
