name:
  it: Mappamondo
  en: Globe
synonyms:
  it: [globo terrestre]
  en: [world globe]
frequency: 1
cases:
  - when:
      it: Senza luce
      en: With no light
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Luminoso
      en: Illuminated
    qualifiers: [electric]
    keywords:
      it: [mappamondo luminoso]
      en: [illuminated globe]
    streamId: electricals
    steps: [unscrew-bulbs, unplug-wind-cable]
    basis:
      principle: electrical
