name:
  it: Detersivo in polvere
  en: Washing powder
synonyms:
  it: [fustino del detersivo, fustino]
  en: [laundry powder, detergent box]
frequency: 2
cases:
  - when:
      it: Scatola di cartone vuota
      en: Empty card box
    qualifiers: [empty, paper]
    streamId: paper
    steps: [empty, flatten]
    basis:
      source: paginebianche-guide
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    keywords:
      it: [percarbonato, soda per bucato]
      en: [washing soda, borax]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
