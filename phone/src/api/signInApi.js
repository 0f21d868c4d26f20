// `http` is a client without a user; `client` is a signed-in user's.

export const signUp = (http, body) => http.post('/auth/signup', body);

export const signIn = (http, body) => http.post('/auth/login', body);

export const requestMagicLink = (http, body) => http.post('/auth/magic', body);

export const verifyMagicLink = (http, body) => http.post('/auth/magic/verify', body);

export const signOut = (http, refreshToken) => http.post('/auth/logout', { refreshToken });

export const confirmEmail = (client, token) =>
  client.request({ method: 'post', url: '/account/confirm', data: { token } });

export const changePassword = (client, data) =>
  client.request({ method: 'post', url: '/account/password', data });
