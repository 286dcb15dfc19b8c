name:
  it: Solvente per unghie
  en: Nail polish remover
synonyms:
  it: [acetone, levasmalto]
  en: [acetone, nail varnish remover]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      source: centres-accept-2022
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap, hazard-symbol-doubt]
    basis:
      principle: glass-packaging
warnings: [never-drain]
