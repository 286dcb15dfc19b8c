name:
  it: Contenitore per aghi usati
  en: Sharps container
synonyms:
  it: [contenitore per taglienti]
  en: [sharps bin, sharps box]
keywords:
  it: [rifiuti sanitari, rifiuti infettivi, Halipack]
  en: [medical waste, clinical waste, biohazard waste]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Chiudilo bene e non svuotarlo.
        en: Close it tightly and do not empty it.
      - it: Chiedi prima a chi l'ha fornito se lo ritira.
        en: First ask whoever supplied it whether they take it back.
    basis:
      principle: no-known-route
