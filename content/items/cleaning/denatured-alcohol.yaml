name:
  it: Alcol denaturato
  en: Methylated spirits
synonyms:
  it: [alcol, alcol etilico, spirito]
  en: [denatured alcohol, rubbing alcohol, surgical spirit]
keywords:
  it: [alcool, alcol rosa, alcol isopropilico]
  en: [isopropyl alcohol, meths]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    keywords:
      it: [bottiglia dell'alcol denaturato]
      en: [rubbing alcohol bottle]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [never-drain]
