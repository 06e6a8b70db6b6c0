import type { FeedRequest } from '../adapter.types';

export interface LdbwsSettings {
  /** Ends before the operation name. */
  readonly url: string;
  readonly apiKey: string;
}

interface Operation extends Pick<FeedRequest, 'query'> {
  readonly name: string;
  readonly pathParameter: string;
}

export function createRequest(
  { url, apiKey }: LdbwsSettings,
  { name, pathParameter, query }: Operation
): FeedRequest {
  return {
    method: 'GET',
    url: `${url}/${name}/${encodeURIComponent(pathParameter)}`,
    query,
    headers: { 'x-apikey': apiKey },
  };
}
