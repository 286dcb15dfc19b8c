name:
  it: Vasino
  en: Potty
synonyms:
  it: [vasino per bambini]
  en: [potty chair]
keywords:
  it: [riduttore per WC]
  en: [toilet training seat]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [empty-rinse]
    basis:
      principle: plastic-object
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    keywords:
      it: [vasino musicale]
      en: [musical potty]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-packaging]
