import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { isKerbsideStream } from '@dove-va/content/src/streams/stream-id';
import { FIRST_QUESTION } from './question-tree';

function listOutcomes(node, answerLabels = []) {
  if (!node.answers) return [{ ...node, answerLabels }];
  return node.answers.flatMap(({ label, next }) => listOutcomes(next, [...answerLabels, label.en]));
}

const outcomes = listOutcomes(FIRST_QUESTION);

test('every outcome cites an existing principle', () => {
  expect(outcomes.filter(({ principle }) => !bundledGuide.principles[principle])).toEqual([]);
});

test('a kerbside bin is reached only after ruling out electrics and hazards', () => {
  const kerbsideOutcomes = outcomes.filter(({ streamId }) => isKerbsideStream(streamId));
  const firstAnswers = kerbsideOutcomes.map(({ answerLabels }) => answerLabels.slice(0, 2).join());
  expect(new Set(firstAnswers)).toEqual(new Set(['No,No']));
});
