name:
  it: Misuratore di pressione
  en: Blood pressure monitor
synonyms:
  it: [sfigmomanometro, misurapressione]
  en: [sphygmomanometer, blood pressure cuff]
keywords:
  it: [macchinetta della pressione]
  en: []
frequency: 1
cases:
  - when:
      it: Digitale
      en: Digital
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
  - when:
      it: A colonna di mercurio
      en: With a mercury column
    keywords:
      it: [sfigmomanometro a mercurio]
      en: [mercury sphygmomanometer]
    streamId: ask-ama
    steps:
      - it: Tienilo dritto e non aprirlo.
        en: Keep it upright and do not open it.
    basis:
      principle: no-known-route
  - when:
      it: A lancetta, senza pile
      en: Dial type, no battery
    keywords:
      it: [sfigmomanometro aneroide]
      en: [aneroid sphygmomanometer]
    streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
