name:
  it: Vaschetta compostabile
  en: Compostable tray
synonyms:
  it: [contenitore compostabile]
  en: [compostable container]
keywords:
  it: [vaschetta in polpa di cellulosa, vaschetta biodegradabile, pirottino compostabile, vaschetta del gelato compostabile]
  en: [bagasse container, compostable clamshell, compostable cupcake case, compostable ice cream tub]
frequency: 2
cases:
  - streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
warnings: [biodegradable-not-enough]
