name:
  it: Tela per dipingere
  en: Artist canvas
synonyms:
  it: [tela da pittore, tavolozza]
  en: [stretched canvas, paint palette]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Lascia asciugare il colore.
        en: Let the paint dry.
    basis:
      principle: no-separate-collection
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Lascia asciugare il colore.
        en: Let the paint dry.
    basis:
      principle: bulky-object
