name:
  it: Plastica HDPE (02)
  en: HDPE plastic (02)
synonyms:
  it: [polietilene ad alta densità]
  en: [high-density polyethylene]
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
