import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { LIMITS, Refusal } from '@startup-workspace/domain';
import { fields, parse } from '@startup-workspace/domain/schemas';
import { z } from 'zod';
import { mediaFileFor, storeMedia } from '../services/media.js';

const targetSchema = z.object({
  projectId: fields.uuid('The field projectId, sent before the file,'),
});

export async function mediaRoutes(app) {
  await app.register(multipart, { limits: { fileSize: LIMITS.mediaBytes, files: 1, fields: 5 } });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a JPEG, as multipart fields projectId and file',
        response: { 201: z.object({ key: z.string() }) },
      },
      config: {
        rateLimit: { max: 300, timeWindow: '1 hour', keyGenerator: ({ signIn }) => signIn.userId },
      },
    },
    async (request, reply) => {
      const upload = request.isMultipart() && (await request.file());
      if (!upload)
        throw Refusal.invalid({ file: 'Send a multipart form with projectId and then a file.' });
      const { projectId } = parse(targetSchema, { projectId: upload.fields.projectId?.value });
      const key = await storeMedia(app.context, projectId, request.signIn.userId, () =>
        upload.toBuffer(),
      );
      return reply.code(201).send({ key });
    },
  );

  app.get(
    '/media/:id',
    { schema: { summary: 'Read a picture by its key' } },
    async ({ params, signIn }, reply) => {
      const picture = await readFile(await mediaFileFor(app.context, params.id, signIn.userId));
      return reply.type('image/jpeg').send(picture);
    },
  );
}
