import axios from 'axios';
import { sendApiRequest } from '../../../src/services/github/sendApiRequest';

const API_URL = 'https://api.github.example';
const REDIRECT_URL = `${API_URL}/repositories/1/pulls/2`;

/** Follows a redirect without `Authorization`, as iOS does. It opens no connection. */
function createRedirectingClient(anonymousStatus) {
  return axios.create({
    adapter: async ({ url, headers }) => ({
      status: url === REDIRECT_URL && headers.Authorization ? 200 : anonymousStatus,
      headers: {},
      request: { responseURL: REDIRECT_URL },
    }),
  });
}

test.each([401, 403, 404, 429])(
  'repeats a redirected request with the token after status %i',
  async anonymousStatus => {
    const services = {
      httpClient: createRedirectingClient(anonymousStatus),
      githubConfig: { apiUrl: API_URL },
    };

    const response = await sendApiRequest(
      services,
      { url: '/repos/acme/old/pulls/2' },
      'token',
      new AbortController().signal,
    );

    expect(response.status).toBe(200);
  },
);
