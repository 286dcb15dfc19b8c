name:
  it: Colla forte
  en: Strong glue
synonyms:
  it: [mastice, colla a contatto, supercolla]
  en: [superglue, contact adhesive]
keywords:
  it: [Attak, Bostik, Millechiodi, collante, cianoacrilato, colla per legno, colla da parati, colla]
  en: [adhesive, contact cement, Krazy Glue, wood glue, construction adhesive, wallpaper paste, rubber cement]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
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
