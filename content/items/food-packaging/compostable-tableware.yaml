name:
  it: Stoviglie compostabili
  en: Compostable tableware
synonyms:
  it: [piatto compostabile, bicchiere compostabile]
  en: [compostable plate, compostable cup]
keywords:
  it: [piatti biodegradabili, bicchiere in PLA, piatti in Mater-Bi, piatti in canna da zucchero]
  en: [biodegradable plate, PLA cup, palm leaf plate]
frequency: 2
cases:
  - streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
warnings: [biodegradable-not-enough]
