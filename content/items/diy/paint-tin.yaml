name:
  it: Barattolo di vernice
  en: Paint tin
synonyms:
  it: [latta di vernice, secchio della pittura]
  en: [paint can, paint bucket]
keywords:
  it: [bidone di pittura, fustino di vernice]
  en: [paint pail, paint tub, paint pot]
frequency: 2
cases:
  - when:
      it: Con residui, anche secchi
      en: With residue, even dried
    qualifiers: [full, dirty]
    streamId: hazardous
    steps:
      - it: Chiudi bene il coperchio.
        en: Press the lid on firmly.
      - keep-label
    basis:
      source: centres-accept-2022
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
warnings:
  - it: Non sciacquarlo nel lavandino.
    en: Do not rinse it in the sink.
