import swagger from '@fastify/swagger';
import { parse } from '@startup-workspace/domain/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Routes declare zod schemas, which validate requests and generate the OpenAPI document. */
export async function useSchemas(app) {
  app.setValidatorCompiler(({ schema }) => (data) => {
    try {
      return { value: parse(schema, data) };
    } catch (error) {
      return { error };
    }
  });
  // Replies are checked against their schemas by the tests, not on every request.
  app.setSerializerCompiler(() => JSON.stringify);

  // Many clients name JSON as the type of a body that they leave empty.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Startup Workspace API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
}
