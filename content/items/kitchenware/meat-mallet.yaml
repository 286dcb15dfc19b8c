name:
  it: Batticarne
  en: Meat mallet
synonyms:
  it: [pestacarne]
  en: [meat tenderizer]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
