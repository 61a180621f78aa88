import { z } from 'zod';

import { assetKeySchema, idSchema } from '@/engine/api/fields';
import { sessionSchema } from '@/engine/api/sessions';

import type { Api, Context } from '../context';
import { notFound } from '../Refusal';
import { startSession } from '../sessions/lifecycle';
import { sessionOfMember } from '../sessions/members';
import { BYTES, receiveUpload, sendDownload, ZIP } from './transfer';

const params = z.object({ id: idSchema });

export function sessionRoutes(api: Api, context: Context): void {
  const { db, files, settings } = context;

  api.post(
    '/sessions',
    {
      schema: {
        summary: 'Start a session from a notebook file',
        consumes: [ZIP],
        response: { 200: sessionSchema },
      },
    },
    (request) =>
      receiveUpload(context, request, settings.MAX_NOTEBOOK_MB, (snapshot) =>
        startSession(context, request.caller, snapshot),
      ),
  );

  api.get(
    '/sessions/:id/snapshot',
    { schema: { summary: 'The notebook file as the session began', params, produces: [ZIP] } },
    async ({ caller, params: { id } }, reply) =>
      sendDownload(reply, files.pathOf((await sessionOfMember(db, id, caller.userId)).file), ZIP),
  );

  api.get(
    '/sessions/:id/assets/:key',
    {
      schema: {
        summary: 'An asset that a member has shared',
        params: params.extend({ key: assetKeySchema }),
        produces: [BYTES],
      },
    },
    async ({ caller, params: { id, key } }, reply) => {
      await sessionOfMember(db, id, caller.userId);
      const asset = await db
        .selectFrom('sessionAssets as shared')
        .innerJoin('assets', (join) =>
          join.onRef('assets.userId', '=', 'shared.userId').onRef('assets.key', '=', 'shared.key'),
        )
        .select('file')
        .where('sessionId', '=', id)
        .where('shared.key', '=', key)
        .executeTakeFirst();
      return sendDownload(reply, files.pathOf(asset?.file ?? notFound()), BYTES);
    },
  );
}
