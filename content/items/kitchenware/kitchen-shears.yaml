name:
  it: Trinciapollo
  en: Poultry shears
synonyms:
  it: [forbici da cucina]
  en: [kitchen scissors]
frequency: 1
cases:
  - streamId: bulky
    steps: [sheathe-kitchen-blade]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
