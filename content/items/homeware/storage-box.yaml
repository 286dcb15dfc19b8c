name:
  it: Contenitore portaoggetti
  en: Storage box
synonyms:
  it: [scatola portaoggetti, organizer]
  en: [storage bin]
keywords:
  it: [scatola per armadio]
  en: []
frequency: 1
cases:
  - when:
      it: Entra in un sacchetto
      en: Small enough for a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Grande, in plastica dura
      en: Large, hard plastic
    qualifiers: [large]
    keywords:
      it: [contenitore sottoletto]
      en: [underbed box, plastic tote]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
  - when:
      it: In cartone
      en: Cardboard
    qualifiers: [paper]
    streamId: paper
    steps: [flatten]
    basis:
      principle: clean-paper
