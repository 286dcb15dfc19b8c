name:
  it: Portaombrelli
  en: Umbrella stand
synonyms:
  it: [portaombrelli da ingresso]
  en: [umbrella holder]
frequency: 1
cases:
  - when:
      it: In legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: In plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
  - when:
      it: In ceramica
      en: Ceramic
    qualifiers: [ceramic]
    streamId: bulky
    steps: [wrap-sharp, check-centre]
    basis:
      principle: other-glass-ceramics
