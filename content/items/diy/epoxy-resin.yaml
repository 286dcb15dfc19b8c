name:
  it: Resina epossidica
  en: Epoxy resin
synonyms:
  it: [colla bicomponente, resina]
  en: [epoxy, resin]
keywords:
  it: [catalizzatore per resina, indurente, ancorante chimico]
  en: [hardener, body filler, Bondo]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps:
      - keep-closed
      - it: Tieni separati resina e indurente.
        en: Keep resin and hardener apart.
    basis:
      principle: paint-solvents
  - when:
      it: Pezzi del tutto induriti
      en: Fully cured pieces
    keywords:
      it: [resina indurita]
      en: [cured resin]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: plastic-object
