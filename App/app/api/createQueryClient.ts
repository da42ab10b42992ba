import { QueryClient } from '@tanstack/react-query';

/**
 * Every scan asks the server afresh and once: a kept answer could be a revoked
 * share or an old dose. Being offline is an answer too, so no query waits for
 * the network.
 */
export default function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        staleTime: Infinity,
        retry: false,
        networkMode: 'always',
      },
    },
  });
}
