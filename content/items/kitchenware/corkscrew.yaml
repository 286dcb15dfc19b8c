name:
  it: Cavatappi
  en: Corkscrew
synonyms:
  it: [apribottiglie, levatappi]
  en: [bottle opener]
keywords:
  it: [tirabusciò, stappabottiglie]
  en: [wine opener]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    keywords:
      it: [cavatappi elettrico]
      en: [electric corkscrew]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
