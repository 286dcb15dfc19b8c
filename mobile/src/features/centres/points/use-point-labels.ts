import { useMessages } from '../../../i18n/language-context';
import type { FinderPoint } from './finder-point';
import { pointMessages } from './point-messages';

/** Returns the name, and the type and address below it. A point with no name goes by its type. */
export function usePointLabels({ name, address, kind, centre }: FinderPoint) {
  const type = useMessages(pointMessages)[centre ? 'amaCentre' : kind];
  return { title: name || type, subtitle: [name && type, address].filter(Boolean).join(' · ') };
}
