import { QueryClient } from '@tanstack/react-query';

/**
 * Nothing is cached, because a stale response could be a revoked share or an old
 * dose. No query waits for the network, so that being offline is reported at once.
 */
export default function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        staleTime: Infinity,
        retry: false,
        // Each response is a new object, so that fetching again plays it again.
        structuralSharing: false,
        networkMode: 'always',
      },
    },
  });
}
