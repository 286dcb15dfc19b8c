import {
  boundariesResponseSchema,
  type DistrictBoundaries,
} from '@dove-va/contract/src/boundaries';
import { queryOptions } from '@tanstack/react-query';
import type { HttpClient } from '../../services/http-client';

export interface BoundariesService {
  fetchBoundaries(): Promise<DistrictBoundaries>;
}

export function createBoundariesService(http: HttpClient): BoundariesService {
  return {
    fetchBoundaries: () =>
      http.requestJson({ path: '/boundaries', schema: boundariesResponseSchema }),
  };
}

export function createBoundariesQuery(service: BoundariesService) {
  return queryOptions({
    queryKey: ['boundaries'],
    staleTime: Infinity,
    async queryFn() {
      const boundaries = await service.fetchBoundaries();
      if (boundaries.features.length === 0)
        throw new Error('The server has no district boundaries');
      return boundaries;
    },
  });
}
