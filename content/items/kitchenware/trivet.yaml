name:
  it: Sottopentola
  en: Trivet
synonyms:
  it: [poggiapentola]
  en: [pot stand]
keywords:
  it: [poggiamestolo]
  en: [spoon rest]
frequency: 1
cases:
  - when:
      it: Di sughero, silicone o ceramica
      en: Cork, silicone or ceramic
    qualifiers: [cork, rubber, ceramic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
