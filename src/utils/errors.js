/** Returns the user's text for an API error, or a general text for any other error. */
export function translateError(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details });
}

/** Returns whether the server said that the row does not exist for this user. */
export function isAccessError(error) {
  return error?.status === 403 || error?.status === 404;
}
