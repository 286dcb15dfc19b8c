name:
  it: Scolapiatti
  en: Dish rack
synonyms:
  it: [scolastoviglie, scolaposate]
  en: [dish drainer]
frequency: 1
cases:
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    streamId: bulky
    steps: [drain]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [drain]
    basis:
      principle: plastic-object
warnings: [not-packaging]
