name:
  it: Martello
  en: Hammer
synonyms:
  it: [mazzetta, mazzuolo]
  en: [mallet, sledgehammer]
keywords:
  it: [mazza da muratore, incudine]
  en: [claw hammer, anvil]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
