import type { AssetBody } from './types';

export const assetBody: AssetBody = async (uri) => ({ uri });
