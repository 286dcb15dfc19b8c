name:
  it: Sverniciatore
  en: Paint stripper
synonyms:
  it: [decapante]
  en: [paint remover]
keywords:
  it: [rimuovi graffiti, sciogli colla]
  en: [varnish remover, graffiti remover, adhesive remover]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, keep-label]
    basis:
      principle: paint-solvents
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [corrosive-product]
