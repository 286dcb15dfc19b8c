name:
  it: Specchio
  en: Mirror
synonyms:
  it: [specchio rotto]
  en: [looking glass, broken mirror]
frequency: 1
cases:
  - when:
      it: Piccolo o pochi pezzi
      en: Small, or a few pieces
    qualifiers: [small]
    keywords:
      it: [specchietto, specchio da trucco]
      en: [hand mirror]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      source: coreve
  - when:
      it: Grande
      en: Large
    qualifiers: [large]
    keywords:
      it: [specchio da parete, specchio del bagno]
      en: [wall mirror, full-length mirror]
    streamId: bulky
    steps: [protect-glass-panels, check-centre]
    basis:
      source: coreve
  - when:
      it: Con luce incorporata
      en: With a built-in light
    qualifiers: [electric]
    keywords:
      it: [specchio LED]
      en: [LED mirror]
    streamId: electricals
    steps: [protect-glass-panels]
    basis:
      principle: electrical
warnings: [not-glass]
