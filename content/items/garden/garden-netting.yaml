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
  - streamId: residual
    steps: [shake-off-soil, roll-and-tie]
    basis:
      principle: plastic-object
warnings: [not-packaging, bulky-if-oversized]
