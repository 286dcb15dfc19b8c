name:
  it: Apriscatole
  en: Tin opener
synonyms:
  it: [apribarattoli]
  en: [can opener]
keywords:
  it: []
  en: [jar opener]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      source: minimo-impatto-2009
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    keywords:
      it: [apriscatole elettrico]
      en: [electric tin opener, electric can opener]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
