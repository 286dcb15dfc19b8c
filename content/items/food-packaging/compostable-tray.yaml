name:
  it: Vaschetta compostabile
  en: Compostable tray
synonyms:
  it: [contenitore compostabile]
  en: [compostable container]
keywords:
  it: [vaschetta in polpa di cellulosa, vaschetta biodegradabile]
  en: [bagasse container, compostable clamshell]
frequency: 2
cases:
  - streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
warnings: [biodegradable-not-enough]
