name:
  it: Rete ombreggiante
  en: Garden netting
synonyms:
  it: [telo per pacciamatura, tessuto non tessuto]
  en: [landscape fabric, shade cloth]
keywords:
  it: [rete per olive, rete antipiccioni, legacci per piante, filo del decespugliatore]
  en: [weed membrane, bird netting, plant ties, trimmer line, plant label]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [shake-off-soil, roll-and-tie]
    basis:
      principle: plastic-object
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings: [not-packaging]
