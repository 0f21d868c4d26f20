import { Refusal, STATUS_OF_CODE } from '@startup-workspace/domain';

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1_000_000;
    return new Refusal('too_large', `That is too large. The limit is ${megabytes} MB.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalid', `The request couldn’t be read: ${error.message.slice(0, 200)}`);
  }
  // Only the stack is logged: a database error's other fields can quote users' text.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  return new Refusal('server_error', 'Something went wrong on the server. Try again in a moment.');
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error, request);
  return reply.code(STATUS_OF_CODE[refusal.code]).send({ error: refusal.toJSON() });
}

export function useErrorFormat(app) {
  app.setErrorHandler(answerError);
}
