name:
  it: Levapelucchi elettrico
  en: Fabric shaver
synonyms:
  it: [rasapelucchi]
  en: [bobble remover]
keywords:
  it: [togli pallini]
  en: [lint shaver]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
parts: [batteries]
