name:
  it: Sparacoriandoli
  en: Confetti cannon
synonyms:
  it: [tubo sparacoriandoli]
  en: [party popper]
frequency: 1
cases:
  - when:
      it: Già usato
      en: Already fired
    qualifiers: [empty]
    streamId: residual
    steps:
      - it: Controlla che abbia sparato.
        en: Check that it has been fired.
    basis:
      principle: no-separate-collection
  - when:
      it: Ancora carico
      en: Not yet fired
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: "Non aprirlo: può scoppiare."
        en: "Do not open it: it can go off."
    basis:
      principle: no-known-route
