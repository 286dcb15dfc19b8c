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
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
