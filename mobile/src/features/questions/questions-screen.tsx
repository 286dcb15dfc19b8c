import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineMessages } from '../../i18n/define-messages';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Screen } from '../../navigation/screen';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { StatusText } from '../../ui/status-text';
import { spacing } from '../../ui/theme';
import { BasisLine } from '../item/basis-line';
import { AnswerPanel } from '../streams/answer-panel';
import { DisposalSteps } from '../streams/disposal-steps';
import { StreamActions } from '../streams/stream-actions';
import { FIRST_QUESTION, type Answer, type Outcome } from './question-tree';

const questionMessages = defineMessages({
  en: {
    title: 'A few questions',
    outcome: 'It most likely goes here',
    undo: 'Change the last answer',
  },
  it: {
    title: 'Qualche domanda',
    outcome: 'Molto probabilmente va qui',
    undo: 'Cambia l’ultima risposta',
  },
});

function OutcomeDetail({ outcome: { streamId, principle } }: { outcome: Outcome }) {
  return (
    <>
      <View style={styles.answer}>
        <AnswerPanel streamId={streamId} />
        <StreamActions streamId={streamId} hasHomePickup={streamId === 'bulky'} />
      </View>
      <DisposalSteps streamId={streamId} />
      <BasisLine basis={{ principle }} />
    </>
  );
}

export function QuestionsScreen() {
  const language = useLanguage();
  const messages = useMessages(questionMessages);
  const [givenAnswers, setGivenAnswers] = useState<Answer[]>([]);
  const node = givenAnswers.at(-1)?.next ?? FIRST_QUESTION;
  const isQuestion = 'answers' in node;

  return (
    <Screen title={messages.title}>
      <StatusText variant={isQuestion ? 'title' : 'heading'} colour="text">
        {isQuestion ? node.text[language] : messages.outcome}
      </StatusText>
      {isQuestion ? (
        <ListCard>
          {node.answers.map((answer, index) => (
            <ListRow
              key={index}
              title={answer.label[language]}
              onPress={() => setGivenAnswers([...givenAnswers, answer])}
            />
          ))}
        </ListCard>
      ) : (
        <OutcomeDetail outcome={node} />
      )}
      {givenAnswers.length > 0 && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={messages.undo}
          onPress={() => setGivenAnswers(givenAnswers.slice(0, -1))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.md } });
