import { AxiosError } from 'axios';

/**
 * An axios adapter over `answer({ method, path, params, body, headers })`, which gives
 * `{ status, data, headers? }`, or undefined for a request that gets no reply.
 */
export const adapterOver = (answer) => async (config) => {
  const reply = await answer({
    method: config.method.toUpperCase(),
    path: config.url,
    params: config.params,
    body: config.data && JSON.parse(config.data),
    headers: { authorization: config.headers.get('Authorization') },
  });
  if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const response = { headers: {}, ...reply, config };
  if (reply.status < 300) return response;
  throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
};
