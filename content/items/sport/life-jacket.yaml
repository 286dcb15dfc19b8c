name:
  it: Giubbotto di salvataggio
  en: Life jacket
synonyms:
  it: [giubbotto salvagente]
  en: [buoyancy aid]
keywords:
  it: []
  en: [life vest]
frequency: 1
cases:
  - when:
      it: Di schiuma
      en: Foam-filled
    streamId: residual
    steps:
      - it: Taglia le cinghie, se non è più sicuro.
        en: Cut the straps if it is no longer safe.
    basis:
      principle: no-separate-collection
  - when:
      it: Autogonfiabile
      en: Self-inflating
    keywords:
      it: [giubbotto autogonfiabile]
      en: [inflatable life jacket]
    streamId: ask-ama
    steps:
      - it: Non azionare la bomboletta.
        en: Do not fire the gas cartridge.
    basis:
      principle: no-known-route
