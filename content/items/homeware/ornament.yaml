name:
  it: Soprammobile
  en: Ornament
synonyms:
  it: [statuina, ninnolo]
  en: [figurine, knick-knack]
keywords:
  it: [statuetta, souvenir, fermacarte, fermalibri, svuotatasche, salvadanaio, palla di neve, carillon]
  en: [souvenir, statuette, paperweight, bookend, piggy bank, snow globe, music box, home decor]
frequency: 1
cases:
  - when:
      it: Di vetro, ceramica o plastica
      en: Glass, ceramic or plastic
    qualifiers: [glass, ceramic, crystal, plastic]
    streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: A pile o con la spina
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-glass]
