import { pathToFileURL } from 'node:url';

import type { Entitlement, Receipt } from '@/engine/api/accounts';

import type { Database } from '../database/tables';
import { Refusal } from '../Refusal';

export interface ReceiptVerifier {
  /** Asks the store. `purchaseId` stays the same across renewals. A receipt that is not genuine gives `null`. */
  verify(receipt: Receipt): Promise<{ purchaseId: string; expiresAt: Date } | null>;
}

export async function loadVerifier(path: string): Promise<ReceiptVerifier> {
  const verifier = (await import(pathToFileURL(path).href)) as Partial<ReceiptVerifier>;
  if (!verifier.verify) throw new Error(`RECEIPT_VERIFIER: ${path} exports no verify function.`);
  return { verify: verifier.verify };
}

export const entitlementOf = (adFreeUntil: number | null): Entitlement => ({
  adFree: adFreeUntil !== null && adFreeUntil > Date.now(),
  entitlementExpiresAt: adFreeUntil === null ? null : new Date(adFreeUntil).toISOString(),
});

export async function redeem(
  db: Database,
  verifier: ReceiptVerifier | undefined,
  userId: string,
  receipt: Receipt,
): Promise<Entitlement> {
  if (!verifier) throw new Refusal('no_verifier', 'This server does not verify purchases.');
  const purchase = await verifier.verify(receipt);
  if (!purchase) throw new Refusal('receipt_refused', 'The store did not confirm this receipt.');
  const owner = await db
    .insertInto('purchases')
    .values({ id: `${receipt.store}:${purchase.purchaseId}`, userId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ userId: eb.ref('purchases.userId') })),
    )
    .returning('userId')
    .executeTakeFirstOrThrow();
  if (owner.userId !== userId)
    throw new Refusal('receipt_refused', 'This purchase belongs to another account.');
  const adFreeUntil = purchase.expiresAt.getTime();
  await db.updateTable('users').set({ adFreeUntil }).where('id', '=', userId).execute();
  return entitlementOf(adFreeUntil);
}
