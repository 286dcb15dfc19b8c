name:
  it: Distruggidocumenti
  en: Paper shredder
synonyms:
  it: [tritadocumenti, tritacarta]
  en: [shredder]
keywords:
  it: [plastificatrice, rilegatrice elettrica]
  en: [laminator, binding machine]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli la carta rimasta dentro.
        en: Take out any paper left inside.
      - unplug-wind-cable
    basis:
      principle: electrical
