/** The only OAuth client that the fake server accepts. */
export const FAKE_CLIENT_ID = 'trilane-development';
