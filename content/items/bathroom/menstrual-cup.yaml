name:
  it: Coppetta mestruale
  en: Menstrual cup
synonyms:
  it: [disco mestruale]
  en: [period cup, menstrual disc]
keywords:
  it: [diaframma, pessario]
  en: [Mooncup, diaphragm]
frequency: 1
cases:
  - streamId: residual
    steps: [empty-rinse]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
