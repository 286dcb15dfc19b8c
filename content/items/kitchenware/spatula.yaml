name:
  it: Spatola da cucina
  en: Spatula
synonyms:
  it: [paletta da cucina, leccapentole]
  en: [fish slice, turner]
keywords:
  it: [marisa, tarocco per impasti]
  en: [dough scraper]
frequency: 2
cases:
  - when:
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
