import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from './services-context';

const DEBOUNCE_MS = 400;
const MIN_QUERY_LENGTH = 3;

export type AddressSearch =
  { status: 'idle' | 'loading' | 'unavailable' } | { status: 'done'; results: GeocodeResult[] };

/** Geocodes `text` once typing pauses. The results always belong to the current `text`. */
export function useAddressSearch(text: string): AddressSearch {
  const { geocoder } = useServices();
  const query = text.trim();
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isError } = useQuery({
    queryKey: ['geocode', query],
    queryFn: ({ signal }) => geocoder.geocodeAddress(query, signal),
    enabled: query.length >= MIN_QUERY_LENGTH && query === debouncedQuery,
    staleTime: Infinity,
  });

  if (query.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  if (data) return { status: 'done', results: data };
  return { status: isError ? 'unavailable' : 'loading' };
}
