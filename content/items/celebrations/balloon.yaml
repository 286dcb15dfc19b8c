name:
  it: Palloncino
  en: Balloon
synonyms:
  it: [palloncino di lattice, palloncino metallizzato]
  en: [latex balloon, foil balloon]
keywords:
  it: [gavettoni, palloncino a elio]
  en: [Mylar balloon, water balloon, helium balloon]
frequency: 2
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [deflate]
    basis:
      principle: no-separate-collection
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    keywords:
      it: [palloncino LED]
      en: [LED balloon]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
