name:
  it: Pinza
  en: Pliers
synonyms:
  it: [tenaglia, tronchese]
  en: [pincers, wire cutters]
keywords:
  it: [pinza a pappagallo, spellafili]
  en: [bolt cutters, tin snips, wire stripper]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
