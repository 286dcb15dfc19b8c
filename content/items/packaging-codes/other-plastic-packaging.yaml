name:
  it: Altre plastiche (07)
  en: Other plastics (07)
synonyms:
  it: [plastica mista]
  en: [mixed plastic]
frequency: 1
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Compostabile
      en: Compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [empty, certified-only]
    basis:
      principle: certified-compostable
  - when:
      it: Oggetto, non imballaggio
      en: An object, not packaging
    streamId: residual
    steps: [remove-other-materials, oversize-to-centre]
    basis:
      principle: plastic-object
  - when:
      it: Con residui pericolosi
      en: With hazardous residue
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
