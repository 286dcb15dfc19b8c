import { useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { StatusText } from '../../ui/status-text';
import { Text } from '../../ui/text';
import { districtMessages } from './district-messages';
import { DistrictRow, type DistrictChoiceProps } from './district-row';

interface DistrictResultsProps extends DistrictChoiceProps {
  results: { districtId: number; subtitle: string }[];
  hasBorderCaveat?: boolean;
}

export function DistrictResults({ results, hasBorderCaveat, onChoose }: DistrictResultsProps) {
  const messages = useMessages(districtMessages);
  return (
    <>
      <StatusText>{messages.matchCount(results.length)}</StatusText>
      <ListCard>
        {results.map((result, index) => (
          <DistrictRow key={index} {...result} onChoose={onChoose} />
        ))}
      </ListCard>
      {hasBorderCaveat && (
        <Text variant="caption" colour="textMuted">
          {messages.borderCaveat}
        </Text>
      )}
    </>
  );
}
