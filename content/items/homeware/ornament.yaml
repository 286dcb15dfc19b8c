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
      it: In vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic, crystal]
    streamId: residual
    steps: [not-glass, wrap-sharp, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
  - when:
      it: In plastica o resina
      en: Plastic or resin
    qualifiers: [plastic]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: In legno o metallo
      en: Wood or metal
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
