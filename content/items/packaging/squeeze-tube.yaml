name:
  it: Tubetto
  en: Squeeze tube
synonyms:
  it: [tubetto di plastica]
  en: [tube, plastic squeeze tube]
frequency: 2
cases:
  - when:
      it: Vuoto
      en: Empty
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [squeeze-out-fully, plastic-or-aluminium]
    basis:
      principle: plastic-packaging
  - when:
      it: Con residui pericolosi
      en: With hazardous product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Con residui di farmaci
      en: With medicine left
    streamId: medicines
    steps: [keep-closed]
    basis:
      principle: medicines
