import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { isKerbsideStream } from '@dove-va/content/src/streams/stream-id';
import { findNode, FIRST_QUESTION } from './question-tree';

function listOutcomes(node, answerLabels = [], answerIndexes = '') {
  if (!node.answers) return [{ ...node, answerLabels, answerIndexes }];
  return node.answers.flatMap(({ label, next }, index) =>
    listOutcomes(next, [...answerLabels, label.en], `${answerIndexes}${index}`),
  );
}

const outcomes = listOutcomes(FIRST_QUESTION);

test('every outcome cites an existing principle or source', () => {
  const { principles, sources } = bundledGuide;
  expect(
    outcomes.filter(({ basis }) => !(principles[basis.principle] ?? sources[basis.source])),
  ).toEqual([]);
});

test('every outcome is found from its answer indexes', () => {
  expect(outcomes.map(({ answerIndexes }) => findNode(answerIndexes).basis)).toEqual(
    outcomes.map(({ basis }) => basis),
  );
});

test.each(['9', 'x', '10'])('the invalid answer indexes "%s" give no node', (answerIndexes) => {
  expect(findNode(answerIndexes)).toBeUndefined();
});

test('a kerbside bin is reached only after ruling out electrics and hazards', () => {
  const kerbsideOutcomes = outcomes.filter(({ streamId }) => isKerbsideStream(streamId));
  const firstAnswers = kerbsideOutcomes.map(({ answerLabels }) => answerLabels.slice(0, 2).join());
  expect(new Set(firstAnswers)).toEqual(new Set(['No,No']));
});
