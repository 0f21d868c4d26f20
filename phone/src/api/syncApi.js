import { REQUEST_TIMEOUT_MS } from './client.js';

const pathOf = ({ kind, id }) => (kind === 'account' ? '/account' : `/projects/${id}`);

/** The requests that the sync engine makes. */
export const createSyncApi = ({ request, close }) => ({
  close,

  fetchFirstChanges: (scope) => request({ url: `${pathOf(scope)}/changes/first` }),

  fetchChanges: (scope, { since, wait = 0, fieldTimes, signal }) =>
    request({
      url: `${pathOf(scope)}/changes`,
      params: { since: since ?? undefined, wait, fieldTimes },
      timeout: REQUEST_TIMEOUT_MS + wait * 1000,
      signal,
    }),

  // The clock is read at the last moment, since the server takes any delay for clock error.
  sendWrites: (scope, batch, now) =>
    request(() => ({
      method: 'post',
      url: `${pathOf(scope)}/writes`,
      data: { ...batch, sentAt: new Date(now()).toISOString() },
    })),
});
