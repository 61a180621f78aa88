import type { Id } from './ids';
import type { Paper } from './page';

export const PAGE_SIZES = ['a4', 'letter', 'phone'] as const;
export type PageSize = (typeof PAGE_SIZES)[number];

/** Times are milliseconds since 1970 everywhere but in the notebook file. */
export interface Notebook {
  readonly id: Id;
  readonly title: string;
  readonly coverColor: string;
  readonly paperDefault: Paper;
  readonly pageSize: PageSize;
  readonly sourcePdfAssetId?: Id;
  readonly createdAt: number;
  readonly updatedAt: number;
}
