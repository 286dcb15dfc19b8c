name:
  it: Calza della Befana
  en: Christmas stocking
synonyms:
  it: [calza di Natale, cappello di Babbo Natale]
  en: [Befana stocking, Santa hat]
frequency: 1
cases:
  - when:
      it: Di stoffa
      en: Fabric
    qualifiers: [fabric]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Confezione di plastica
      en: Plastic sweet pack
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
