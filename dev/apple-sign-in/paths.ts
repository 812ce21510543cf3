export const PATH_PREFIX = '/apple-sign-in';
/** Takes the place of the system's sign-in sheet. */
export const AUTHORIZE_PATH = `${PATH_PREFIX}/authorize`;
