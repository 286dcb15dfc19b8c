name:
  it: Decorazione per torta
  en: Cake topper
synonyms:
  it: [portacandeline, sposini della torta]
  en: [cake decoration]
keywords:
  it: [ombrellino da cocktail]
  en: [cocktail umbrella]
frequency: 2
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    keywords:
      it: [candelina musicale]
      en: [musical candle]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
