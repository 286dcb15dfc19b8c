import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { defineMessages } from '../../i18n/define-messages';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { Screen } from '../../navigation/screen';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { BasisLine } from '../item/basis-line';
import { AnswerPanel } from '../streams/answer-panel';
import { DisposalSteps } from '../streams/disposal-steps';
import { StreamActions } from '../streams/stream-actions';
import { findNode, type Outcome, type Question } from './question-tree';

const questionMessages = defineMessages({
  en: { title: 'A few questions', outcome: 'It most likely goes here' },
  it: { title: 'Qualche domanda', outcome: 'Probabilmente va qui' },
});

function OutcomePage({ outcome: { streamId, basis } }: { outcome: Outcome }) {
  return (
    <Screen title={useMessages(questionMessages).outcome}>
      <View style={styles.answer}>
        <AnswerPanel streamId={streamId} />
        <StreamActions streamId={streamId} hasHomePickup={streamId === 'bulky'} />
      </View>
      <DisposalSteps streamId={streamId} />
      <BasisLine basis={basis} />
    </Screen>
  );
}

function QuestionPage({ question, answerIndexes }: { question: Question; answerIndexes: string }) {
  const language = useLanguage();
  return (
    <Screen title={useMessages(questionMessages).title}>
      <Heading variant="title">{question.text[language]}</Heading>
      <ListCard>
        {question.answers.map(({ label }, index) => (
          <ListRow
            key={label.en}
            title={label[language]}
            onPress={() => router.push(`/questions?answers=${answerIndexes}${index}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

/** Each answer opens a new screen, so Back undoes one answer. */
export function QuestionsScreen() {
  const { answers = '' } = useLocalSearchParams<{ answers?: string }>();
  const node = findNode(answers);
  if (!node) return <NotFoundScreen />;
  return 'answers' in node ? (
    <QuestionPage question={node} answerIndexes={answers} />
  ) : (
    <OutcomePage outcome={node} />
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.md } });
