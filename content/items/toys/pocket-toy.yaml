name:
  it: Trottola
  en: Spinning top
synonyms:
  it: [yo-yo, gioco antistress]
  en: [yo-yo, fidget toy]
keywords:
  it: [cubo di Rubik, pop it, spinner, pallina rimbalzina, squishy, fischietto, caleidoscopio]
  en: [Rubik's cube, fidget spinner, bouncy ball, stress ball, whistle, Slinky]
frequency: 2
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: sorting-guide-2019
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
