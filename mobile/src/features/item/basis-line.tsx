import type { Basis } from '@dove-va/content/src/sources/source-schema';
import { useGuide } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { SourceLine } from '../sources/source-line';
import { itemMessages } from './item-messages';

export function BasisLine({ basis }: { basis: Basis }) {
  const { sources, principles } = useGuide();
  const language = useLanguage();
  const messages = useMessages(itemMessages);

  if ('source' in basis) {
    const source = sources[basis.source];
    return (
      source && <SourceLine label={`${messages.basis[source.kind]}:`} sourceIds={[basis.source]} />
    );
  }
  const principle = principles[basis.principle];
  if (!principle) return null;
  return (
    <SourceLine
      label={messages.derived(principle.text[language])}
      sourceIds={principle.source ? [principle.source] : []}
    />
  );
}
