name:
  it: Palline di Natale
  en: Christmas baubles
synonyms:
  it: [addobbi natalizi, decorazioni di Natale]
  en: [Christmas ornaments, Christmas decorations]
keywords:
  it: [puntale, addobbi]
  en: [bauble, tree topper, holiday decorations]
frequency: 2
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    qualifiers: [plastic, wood, fabric, polystyrene, glass, ceramic]
    streamId: residual
    steps: [check-no-battery, wrap-if-shattered, not-glass]
    basis:
      principle: no-separate-collection
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
