name:
  it: Uva e frutti di bosco
  en: Grapes and berries
synonyms:
  it: [raspo d'uva]
  en: [grape stalk]
keywords:
  it: [uva, acini, vinacce, fragole, mirtilli, lamponi, piccioli, more, bacche]
  en: [grapes, berries, strawberries, blueberries, raspberries]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      source: ama-organic
