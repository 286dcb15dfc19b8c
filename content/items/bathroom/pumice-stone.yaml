name:
  it: Pietra pomice
  en: Pumice stone
synonyms:
  it: [pomice]
  en: [pumice]
keywords:
  it: [raspa per talloni, levacalli]
  en: [foot file, callus remover]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
  - when:
      it: Levacalli a pile
      en: Battery foot file
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
