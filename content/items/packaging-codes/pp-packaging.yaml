name:
  it: Plastica PP (05)
  en: PP plastic (05)
synonyms:
  it: [polipropilene]
  en: [polypropylene]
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
