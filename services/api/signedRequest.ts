import type { AxiosResponse } from 'axios';

import { failureCodeOf } from '@/engine/api/ApiFailure';

import { accessToken } from '../account/tokens';
import { request, type Call } from './request';

/** As `request`, for the signed-in user. A 401 that a refresh cannot mend signs out. */
export async function signedRequest<Body = unknown>(call: Call): Promise<AxiosResponse<Body>> {
  const send = (token: string): Promise<AxiosResponse<Body>> =>
    request({ ...call, headers: { ...call.headers, Authorization: `Bearer ${token}` } });
  const token = await accessToken();
  try {
    return await send(token);
  } catch (error) {
    if (failureCodeOf(error) !== 'unauthorized') throw error;
    return send(await accessToken(token));
  }
}
