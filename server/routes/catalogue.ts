import { z } from 'zod';

import { gifsSchema, librarySchema } from '@/engine/api/catalogue';
import { labelSchema } from '@/engine/api/fields';

import type { Catalogue } from '../catalogue/Catalogue';
import type { Api } from '../context';
import { notFound } from '../Refusal';
import { sendDownload, ZIP } from './transfer';

const GIF = 'image/gif';
const TYPES = { hnp: ZIP, pdf: 'application/pdf' };
const params = z.object({ fileKey: z.string() });

export function catalogueRoutes(api: Api, catalogue: Catalogue): void {
  api.get(
    '/library',
    { schema: { summary: 'The content library', response: { 200: librarySchema } } },
    async () => ({
      items: await catalogue.library(),
    }),
  );

  api.get(
    '/library/:fileKey',
    { schema: { summary: "A library item's file", params, produces: Object.values(TYPES) } },
    async (request, reply) => {
      const item =
        (await catalogue.library()).find(({ fileKey }) => fileKey === request.params.fileKey) ?? notFound();
      return sendDownload(reply, item.path, TYPES[item.format]);
    },
  );

  api.get(
    '/gifs',
    {
      schema: {
        summary: 'Search the GIFs',
        querystring: z.object({ q: labelSchema.optional() }),
        response: { 200: gifsSchema },
      },
    },
    async ({ query }) => ({ items: await catalogue.gifs(query.q) }),
  );

  api.get(
    '/gifs/:fileKey',
    { schema: { summary: 'A GIF', params, produces: [GIF] } },
    async (request, reply) => {
      const gif =
        (await catalogue.gifs()).find(({ fileKey }) => fileKey === request.params.fileKey) ?? notFound();
      return sendDownload(reply, gif.path, GIF);
    },
  );
}
