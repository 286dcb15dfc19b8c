name:
  it: Protesi ortopedica
  en: Prosthetic limb
synonyms:
  it: [protesi, arto artificiale]
  en: [prosthesis, artificial limb]
frequency: 1
cases:
  - when:
      it: Senza elettronica
      en: Without electronics
    qualifiers: [manual]
    streamId: bulky
    steps: [return-if-on-loan]
    basis:
      principle: bulky-object
  - when:
      it: Con elettronica
      en: With electronics
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-battery-pack]
    basis:
      principle: electrical
