import { create as createAxios } from 'axios';

function describeFailure(error) {
  if (!error.response) throw error;
  const { method, url } = error.config;
  error.message = `${method.toUpperCase()} ${url} returned ${error.response.status}: ${JSON.stringify(error.response.data)}`;
  throw error;
}

/** Signs in over HTTP and returns the session with `api`, an axios instance that sends its access token. */
export async function createApiSession(serverUrl, { username, password }) {
  const api = createAxios({ baseURL: serverUrl, proxy: false });
  api.interceptors.response.use(null, describeFailure);
  const { data: session } = await api.post('/auth/login', { username, password });
  api.defaults.headers.Authorization = `Bearer ${session.accessToken}`;
  return { ...session, api };
}
