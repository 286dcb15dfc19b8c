name:
  it: Mobile
  en: Furniture
synonyms:
  it: [arredamento, mobilio]
  en: [piece of furniture, furnishings]
keywords:
  it: [mobiletto, arredi, mobile IKEA, mobile in truciolato, portabottiglie]
  en: [IKEA furniture, flat-pack furniture, wooden furniture, wine rack]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, dismantle-furniture]
    homePickup: true
    basis:
      source: centres-accept-2022
