import type { HttpClient } from '../../services/http-client';

export interface FinderServices {}

export function createFinderServices(http: HttpClient, apiUrl: string): FinderServices {
  return {};
}
