name:
  it: Spiedo di metallo
  en: Metal skewer
synonyms:
  it: [spiedo, spiedini di acciaio]
  en: [barbecue spit]
frequency: 1
cases:
  - streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
