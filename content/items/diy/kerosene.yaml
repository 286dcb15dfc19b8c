name:
  it: Cherosene
  en: Kerosene
synonyms:
  it: [petrolio da lampada, combustibile liquido per stufe]
  en: [heater fuel]
keywords:
  it: [kerosene, petrolio]
  en: [paraffin oil, camping fuel]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, carry-upright]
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
warnings: [flammable-product, never-drain]
