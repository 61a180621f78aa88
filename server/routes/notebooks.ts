import { z } from 'zod';

import { idSchema } from '@/engine/api/fields';
import { remoteLibrarySchema, remoteNotebookSchema, writeSchema } from '@/engine/api/sync';

import type { Api, Context } from '../context';
import { notFound, Refusal } from '../Refusal';
import { describeNotebook, findNotebook, writeNotebook } from '../storage/notebooks';
import { receiveUpload, sendDownload, ZIP } from './transfer';

const params = z.object({ id: idSchema });
const response = { 200: remoteNotebookSchema };
const writing = {
  params,
  response,
  querystring: writeSchema,
  headers: z.looseObject({ 'if-match': z.string().optional() }),
};

/** Takes the version bare or as an entity tag, which a compressing proxy may have made weak. */
const versionIn = (ifMatch?: string): string | undefined => ifMatch?.replace(/^(?:W\/)?"(.*)"$/, '$1');

export function notebookRoutes(api: Api, context: Context): void {
  const { db, files, settings } = context;

  api.get(
    '/notebooks',
    {
      schema: {
        summary: 'Every notebook and tombstone of the account',
        response: { 200: remoteLibrarySchema },
      },
    },
    async ({ caller }) => {
      const rows = await db.selectFrom('notebooks').selectAll().where('userId', '=', caller.userId).execute();
      return { notebooks: rows.map(describeNotebook) };
    },
  );

  api.get(
    '/notebooks/:id/version',
    { schema: { summary: "A notebook's current version", params, response } },
    async ({ caller, params: { id } }) =>
      describeNotebook((await findNotebook(db, caller.userId, id)) ?? notFound()),
  );

  api.get(
    '/notebooks/:id',
    { schema: { summary: 'The notebook file, with its version as the ETag', params, produces: [ZIP] } },
    async ({ caller, params: { id } }, reply) => {
      const { file, version } = (await findNotebook(db, caller.userId, id)) ?? notFound();
      if (!file) throw new Refusal('purged', 'The notebook was deleted for good.');
      return sendDownload(reply.header('etag', `"${version}"`), files.pathOf(file), ZIP);
    },
  );

  api.put(
    '/notebooks/:id',
    { schema: { summary: 'Store the notebook file', consumes: [ZIP], ...writing } },
    (request) => {
      const { caller, query, headers } = request;
      const write = {
        ...query,
        ...request.params,
        userId: caller.userId,
        lastSeenVersion: versionIn(headers['if-match']),
      };
      return receiveUpload(context, request, settings.MAX_NOTEBOOK_MB, (upload) =>
        writeNotebook(context, write, upload),
      );
    },
  );

  api.delete(
    '/notebooks/:id',
    { schema: { summary: 'Delete the notebook for good, leaving a tombstone', ...writing } },
    ({ caller: { userId }, params: { id }, query, headers }) =>
      writeNotebook(context, { ...query, id, userId, lastSeenVersion: versionIn(headers['if-match']) }),
  );
}
