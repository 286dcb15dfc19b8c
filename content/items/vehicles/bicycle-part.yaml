name:
  it: Ricambi della bici
  en: Bicycle part
synonyms:
  it: [ruota della bici, catena della bici]
  en: [bike wheel, bike chain]
keywords:
  it: [manubrio della bici, pedali, telaio della bici, parafango]
  en: [handlebars, pedals, bike frame, mudguard]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps:
      - it: Togli il grasso con uno straccio.
        en: Wipe off the grease.
    basis:
      principle: wood-metal-object
  - when:
      it: Piccoli, di plastica o gomma
      en: Small, plastic or rubber
    qualifiers: [plastic, rubber, small]
    keywords:
      it: [sellino, manopole, sella, campanello della bici]
      en: [bike saddle, handlebar grips]
    streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
