import { z } from 'zod';

import { assetKeySchema } from '@/engine/api/fields';
import { assetKeysSchema } from '@/engine/api/sync';

import type { Api, Context } from '../context';
import { notFound } from '../Refusal';
import { missingAssets, storeAsset } from '../storage/assets';
import { BYTES, receiveUpload, sendDownload } from './transfer';

const params = z.object({ key: assetKeySchema });

export function assetRoutes(api: Api, context: Context): void {
  const { db, files, settings } = context;

  api.post(
    '/assets/missing',
    {
      schema: {
        summary: 'Which of these assets the account lacks',
        body: assetKeysSchema,
        response: { 200: assetKeysSchema },
      },
    },
    async ({ caller, body }) => ({ keys: await missingAssets(db, caller.userId, body.keys) }),
  );

  api.put(
    '/assets/:key',
    {
      schema: {
        summary: 'Store an asset under its SHA-256',
        params,
        consumes: [BYTES],
        response: { 200: params },
      },
    },
    async (request) => {
      await receiveUpload(context, request, settings.MAX_ASSET_MB, (upload) =>
        storeAsset(context, request.caller.userId, request.params.key, upload),
      );
      return request.params;
    },
  );

  api.get(
    '/assets/:key',
    { schema: { summary: "An asset's bytes", params, produces: [BYTES] } },
    async ({ caller, params: { key } }, reply) => {
      const asset = await db
        .selectFrom('assets')
        .select('file')
        .where('userId', '=', caller.userId)
        .where('key', '=', key)
        .executeTakeFirst();
      return sendDownload(reply, files.pathOf(asset?.file ?? notFound()), BYTES);
    },
  );
}
