name:
  it: Acido muriatico
  en: Hydrochloric acid
synonyms:
  it: [acido per il WC, acido cloridrico]
  en: [muriatic acid, spirits of salt]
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
warnings: [never-mix, never-drain]
