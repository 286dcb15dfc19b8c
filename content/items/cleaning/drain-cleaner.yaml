name:
  it: Disgorgante
  en: Drain cleaner
synonyms:
  it: [sturalavandini liquido, sgorgante]
  en: [drain unblocker, drain opener]
keywords:
  it: [soda caustica, idraulico liquido, Mr Muscolo, liscivia]
  en: [caustic soda, lye, Drano]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, corrosive-product]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [never-mix]
