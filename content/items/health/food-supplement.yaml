name:
  it: Integratori
  en: Food supplements
synonyms:
  it: [integratori alimentari, vitamine]
  en: [supplements, vitamins]
keywords:
  it: [fermenti lattici, probiotici, magnesio, melatonina, omega 3]
  en: [probiotics, multivitamins, fish oil capsules, herbal supplements]
frequency: 2
cases:
  - when:
      it: Scaduti o avanzati
      en: Expired or left over
    qualifiers: [full]
    streamId: residual
    steps:
      - remove-packaging
      - it: Se la scatola riporta un codice AIC è un farmaco e va con i farmaci.
        en: If the box bears an AIC code, it is a medicine and goes with medicines.
    basis:
      principle: no-separate-collection
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
parts: [card-box]
