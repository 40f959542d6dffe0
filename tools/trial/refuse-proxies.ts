import type { Api } from '@/server/api';
import { ApiFailure } from '@/server/failures';

const PROXY_HEADER = /^(?:forwarded|via|x-forwarded-.+|x-real-ip|cf-connecting-ip)$/;

/** A trial gives membership away, so it must not reach the public by accident. */
export function refuseProxies(api: Api): void {
  api.addHook('onRequest', ({ headers }, _, done) => {
    const isProxied = Object.keys(headers).some((name) => PROXY_HEADER.test(name));
    const refusal = 'A local trial refuses proxied requests: serve the public with `npm run serve`';
    done(isProxied ? new ApiFailure('forbidden', refusal) : undefined);
  });
}
