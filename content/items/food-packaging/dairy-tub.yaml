name:
  it: Vaschetta del formaggio
  en: Soft cheese tub
synonyms:
  it: [fuscella della ricotta, vaschetta della margarina]
  en: [margarine tub, butter tub]
keywords:
  it: [vaschetta del Philadelphia, vaschetta del mascarpone]
  en: [sour cream container, cottage cheese tub, hummus pot]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: perseidi-blog
parts: [peel-off-foil-lid]
