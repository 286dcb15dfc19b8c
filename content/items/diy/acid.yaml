name:
  it: Acido
  en: Acid
synonyms:
  it: [acido solforico]
  en: [sulphuric acid]
keywords:
  it: [acido nitrico, acido tamponato, vetriolo, acido ossalico]
  en: [sulfuric acid, nitric acid, brick acid, etching solution]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    keywords:
      it: [Acido della batteria, elettrolita]
      en: [Battery acid, battery electrolyte]
    streamId: hazardous
    steps: [keep-closed, never-mix, carry-upright]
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
warnings: [corrosive-product, never-drain]
