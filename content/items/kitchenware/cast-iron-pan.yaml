name:
  it: Pentola di ghisa
  en: Cast iron pan
synonyms:
  it: [bistecchiera di ghisa, piastra di ghisa]
  en: [Dutch oven, griddle pan]
keywords:
  it: [Le Creuset, cocotte]
  en: [Le Creuset]
frequency: 1
cases:
  - streamId: bulky
    steps: [wipe-off-grease, donate]
    basis:
      source: cerroncino-2023
warnings: [not-packaging]
