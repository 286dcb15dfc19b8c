name:
  it: Impregnante per legno
  en: Wood stain
synonyms:
  it: [mordente, flatting]
  en: [varnish, wood preservative]
keywords:
  it: [coppale, gommalacca, turapori, vetrificante, antitarlo]
  en: [lacquer, shellac, deck sealer, creosote, woodworm treatment, polyurethane finish]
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
      principle: steel-packaging
warnings: [never-drain]
