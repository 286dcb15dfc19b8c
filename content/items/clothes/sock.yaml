name:
  it: Calzini
  en: Socks
synonyms:
  it: [calze, pedalini, calzettoni]
  en: [ankle socks]
keywords:
  it: [fantasmini, scaldamuscoli, calzini spaiati]
  en: [leg warmers, odd socks]
frequency: 2
cases:
  - when:
      it: In buono stato
      en: In good condition
    qualifiers: [intact]
    streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
  - when:
      it: Bucati o sporchi
      en: Holed or soiled
    qualifiers: [broken, dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
