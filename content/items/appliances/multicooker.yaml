name:
  it: Pentola elettrica
  en: Slow cooker
synonyms:
  it: [cuociriso, vaporiera elettrica]
  en: [rice cooker, multicooker]
keywords:
  it: [slow cooker, multicooker, roner, fonduta elettrica]
  en: [Crock-Pot, Instant Pot, food steamer, sous vide, electric pressure cooker]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, unplug-wind-cable]
    basis:
      source: weekend-february-2026
