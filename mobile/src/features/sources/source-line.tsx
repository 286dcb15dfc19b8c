import type { Source } from '@dove-va/content/src/sources/source-schema';
import { Fragment } from 'react';
import { useGuide } from '../../content/use-content';
import { useLocale, useMessages } from '../../i18n/language-context';
import { formatIsoDate } from '../../time/rome-time';
import { Text } from '../../ui/text';
import { InlineLink } from '../info/inline-link';
import { sourceMessages } from './source-messages';

function SourceLink({ source }: { source: Source }) {
  const messages = useMessages(sourceMessages);
  const locale = useLocale();
  const date = source.date ? formatIsoDate(source.date, locale) : messages.undated;
  return (
    <InlineLink href={source.url} colour="textMuted">
      {`${source.publisher}, ${source.isDateInferred ? messages.inferredDate(date) : date}`}
    </InlineLink>
  );
}

/** One quiet line that links each source, with its date, after `label` ("Sources:" by default). */
export function SourceLine({ sourceIds, label }: { sourceIds: string[]; label?: string }) {
  const sourceTable = useGuide().sources;
  const messages = useMessages(sourceMessages);
  const sources = sourceIds.flatMap((id) => sourceTable[id] ?? []);
  return (
    <Text variant="caption" colour="textMuted">
      {label ?? messages.label(sources.length)}
      {sources.map((source, index) => (
        <Fragment key={index}>
          {index === 0 ? ' ' : '; '}
          <SourceLink source={source} />
        </Fragment>
      ))}
    </Text>
  );
}
