import type { LocalizedText } from '@dove-va/content/src/fields';
import type { Basis } from '@dove-va/content/src/sources/source-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';

export interface Outcome {
  streamId: StreamId;
  basis: Basis;
}

export interface Question {
  text: LocalizedText;
  answers: Answer[];
}

export interface Answer {
  label: LocalizedText;
  next: Question | Outcome;
}

function createYesNoQuestion(
  text: LocalizedText,
  ifYes: Answer['next'],
  ifNo: Answer['next'],
): Question {
  const answers = [
    { label: { it: 'Sì', en: 'Yes' }, next: ifYes },
    { label: { it: 'No', en: 'No' }, next: ifNo },
  ];
  return { text, answers };
}

function createFinalAnswer(it: string, en: string, streamId: StreamId, principle: string): Answer {
  return { label: { it, en }, next: { streamId, basis: { principle } } };
}

const sizeQuestion = createYesNoQuestion(
  { it: 'È troppo grande per un sacchetto della spazzatura?', en: 'Is it too big for a bin bag?' },
  { streamId: 'bulky', basis: { principle: 'bulky-object' } },
  { streamId: 'residual', basis: { principle: 'no-separate-collection' } },
);

const kindQuestion: Question = {
  text: { it: 'È una di queste cose?', en: 'Is it one of these?' },
  answers: [
    createFinalAnswer(
      'Cibo o scarti di cucina',
      'Food or kitchen scraps',
      'organic',
      'kitchen-scraps',
    ),
    createFinalAnswer(
      'Carta pulita, non plastificata né termica',
      'Clean paper, not coated or thermal',
      'paper',
      'clean-paper',
    ),
    createFinalAnswer(
      'Abiti, scarpe o stoffe puliti',
      'Clean clothes, shoes or fabric',
      'clothes',
      'textiles',
    ),
    createFinalAnswer('Erba o rami', 'Grass or branches', 'garden', 'garden-waste'),
    createFinalAnswer(
      'Calcinacci, mattoni o piastrelle',
      'Rubble, bricks or tiles',
      'rubble',
      'rubble',
    ),
    createFinalAnswer(
      'Metallo o legno, più grande di una mano',
      'Metal or wood, bigger than a hand',
      'bulky',
      'wood-metal-object',
    ),
    { label: { it: 'Nessuna di queste', en: 'None of these' }, next: sizeQuestion },
  ],
};

const packagingMaterialQuestion: Question = {
  text: { it: 'Di che cosa è fatto?', en: 'What is it made of?' },
  answers: [
    createFinalAnswer(
      'Ha il marchio «compostabile» (EN 13432)',
      'It is marked compostable (EN 13432)',
      'organic',
      'certified-compostable',
    ),
    createFinalAnswer(
      'Plastica o polistirolo',
      'Plastic or polystyrene',
      'plastic-metal',
      'plastic-packaging',
    ),
    createFinalAnswer('Alluminio', 'Aluminium', 'plastic-metal', 'aluminium-packaging'),
    createFinalAnswer('Latta o acciaio', 'Tin or steel', 'plastic-metal', 'steel-packaging'),
    {
      label: { it: 'Cartone per bevande (Tetra Pak)', en: 'A drink carton (Tetra Pak)' },
      next: { streamId: 'paper', basis: { source: 'tetra-pak-2020' } },
    },
    createFinalAnswer('Carta o cartone puliti', 'Clean paper or card', 'paper', 'clean-paper'),
    createFinalAnswer(
      'Carta o cartone sporchi di cibo',
      'Paper or card soiled by food',
      'organic',
      'food-soiled-paper',
    ),
    createFinalAnswer(
      'Carta oleata o plastificata',
      'Greaseproof or coated paper',
      'residual',
      'unrecyclable-paper',
    ),
    createFinalAnswer(
      'Vetro: una bottiglia o un vasetto',
      'Glass: a bottle or a jar',
      'glass',
      'glass-packaging',
    ),
    { label: { it: 'Altro', en: 'Something else' }, next: sizeQuestion },
  ],
};

const packagingQuestion = createYesNoQuestion(
  {
    it: 'È un imballaggio vuoto, o un piatto o bicchiere usa e getta?',
    en: 'Is it empty packaging, or a disposable plate or cup?',
  },
  packagingMaterialQuestion,
  kindQuestion,
);

const hazardQuestion: Question = {
  text: {
    it: 'Contiene ancora qualcosa di pericoloso?',
    en: 'Does it still hold something hazardous?',
  },
  answers: [
    { label: { it: 'No', en: 'No' }, next: packagingQuestion },
    createFinalAnswer('Un farmaco', 'Medicine', 'medicines', 'medicines'),
    createFinalAnswer(
      'Vernice, solvente o altri prodotti chimici',
      'Paint, solvent or other chemicals',
      'hazardous',
      'household-chemicals',
    ),
    createFinalAnswer('Olio', 'Oil', 'oil', 'used-oil'),
    createFinalAnswer(
      'Gas, mercurio, esplosivo o amianto',
      'Gas, mercury, explosive or asbestos',
      'ask-ama',
      'no-known-route',
    ),
    createFinalAnswer('Non lo so', 'I do not know', 'ask-ama', 'no-known-route'),
  ],
};

/** Electrics and hazards come before material, so that nothing dangerous reaches a kerbside bin. */
export const FIRST_QUESTION: Question = {
  text: { it: 'Va a corrente o a batteria?', en: 'Does it run on mains or batteries?' },
  answers: [
    { label: { it: 'No', en: 'No' }, next: hazardQuestion },
    createFinalAnswer('Sì', 'Yes', 'electricals', 'electrical'),
    createFinalAnswer(
      'È una pila o una piccola batteria',
      'It is a small battery itself',
      'batteries',
      'batteries',
    ),
  ],
};

/** Follows `answerIndexes`, one digit per question. Returns undefined for an invalid sequence. */
export function findNode(answerIndexes: string): Question | Outcome | undefined {
  let node: Question | Outcome | undefined = FIRST_QUESTION;
  for (const digit of answerIndexes) {
    node = node && 'answers' in node ? node.answers[Number(digit)]?.next : undefined;
  }
  return node;
}
