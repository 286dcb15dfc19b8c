name:
  it: Olio essenziale
  en: Essential oil
synonyms:
  it: [essenza profumata]
  en: [aromatherapy oil, fragrance oil]
keywords:
  it: [tea tree]
  en: [tea tree oil]
frequency: 1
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
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap]
    basis:
      principle: glass-packaging
warnings: [never-drain]
