name:
  it: Ciuccio
  en: Dummy
synonyms:
  it: [succhietto]
  en: [pacifier, soother]
keywords:
  it: [tettarella, portaciuccio, catenella del ciuccio]
  en: [bottle teat, bottle nipple, pacifier clip]
frequency: 2
cases:
  - streamId: residual
    steps: [no-need-to-dismantle]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
