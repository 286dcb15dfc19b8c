name:
  it: Festoni
  en: Tinsel
synonyms:
  it: [fili argentati, bandierine]
  en: [bunting, party decorations]
keywords:
  it: [capelli d'angelo decorativi, striscione, neve finta]
  en: [party banner, lametta, fake snow]
frequency: 2
cases:
  - when:
      it: Di plastica o metallizzati
      en: Plastic or metallic
    qualifiers: [plastic, coated]
    streamId: residual
    steps:
      - it: Controlla che non abbiano lucine.
        en: Check that there are no lights in it.
    basis:
      principle: no-separate-collection
  - when:
      it: Di sola carta
      en: Plain paper
    qualifiers: [paper]
    keywords:
      it: []
      en: [paper chains]
    streamId: paper
    steps: [remove-tape]
    basis:
      principle: clean-paper
