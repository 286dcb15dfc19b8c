name:
  it: Guarnizione
  en: Gasket
synonyms:
  it: [guarnizione di gomma]
  en: [rubber seal]
keywords:
  it: [o-ring, paraspifferi adesivo]
  en: [O-ring, weather stripping, rubber washer]
frequency: 1
cases:
  - streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: no-separate-collection
warnings:
  - it: "Le vecchie guarnizioni in corda di stufe e caldaie possono contenere amianto: chiedi ad AMA."
    en: "Old rope seals from stoves and boilers may contain asbestos: ask AMA."
