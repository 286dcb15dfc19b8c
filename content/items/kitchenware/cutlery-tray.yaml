name:
  it: Portaposate
  en: Cutlery tray
synonyms:
  it: [divisorio per posate]
  en: [cutlery organiser]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
