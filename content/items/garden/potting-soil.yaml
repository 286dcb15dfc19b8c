name:
  it: Terriccio
  en: Potting soil
synonyms:
  it: [terra, terra dei vasi]
  en: [soil, potting compost]
keywords:
  it: [torba, humus, substrato, compost]
  en: [dirt, earth, peat, topsoil, potting mix]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Riusalo, o buttane poco e asciutto.
        en: Reuse it, or bin a little at a time, dry.
      - ask-about-quantity
    basis:
      principle: no-separate-collection
warnings:
  - it: Non conosciamo una regola di AMA che lo ammetta nell'organico.
    en: We know no AMA rule that allows it in organic waste.
