name:
  it: Ciotola
  en: Bowl
synonyms:
  it: [scodella, insalatiera]
  en: [mixing bowl, salad bowl]
keywords:
  it: [zuppiera, fruttiera, coppetta da macedonia]
  en: [tureen, fruit bowl, cereal bowl]
frequency: 1
cases:
  - when:
      it: Di vetro, ceramica o plastica
      en: Glass, ceramic or plastic
    qualifiers: [glass, crystal, ceramic, plastic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-glass]
