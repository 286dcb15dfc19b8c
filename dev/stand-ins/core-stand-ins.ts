import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { rejectRequest, type StandIns } from './stand-in-modes';

export const TERMINI = { lat: 41.901, lon: 12.5018 };

const SAMPLE_ADDRESSES = [
  { label: 'Via Nazionale, Municipio I', lat: 41.8998, lon: 12.4915 },
  { label: 'Via dei Castani, Municipio V', lat: 41.8823, lon: 12.5663 },
  { label: 'Via Tuscolana, Municipio VII', lat: 41.8625, lon: 12.5527 },
  { label: 'Lido di Ostia, Municipio X', lat: 41.7324, lon: 12.2784 },
];

export const coreStandIns: StandIns<'content' | 'geocoder' | 'location'> = {
  content: { fixed: { fetchContent: async () => null }, failing: { fetchContent: rejectRequest } },
  geocoder: {
    fixed: {
      geocodeAddress: async (text) =>
        SAMPLE_ADDRESSES.filter(({ label }) => normalizeText(label).includes(normalizeText(text))),
    },
    failing: { geocodeAddress: rejectRequest },
  },
  location: {
    fixed: { requestPosition: async () => ({ status: 'found', position: TERMINI, accuracyM: 20 }) },
    failing: { requestPosition: async () => ({ status: 'denied' }) },
  },
};
