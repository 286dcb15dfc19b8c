name:
  it: Cesto della biancheria
  en: Laundry basket
synonyms:
  it: [portabiancheria, cesta dei panni]
  en: [laundry hamper, hamper]
frequency: 1
cases:
  - when:
      it: Di plastica rigida
      en: Hard plastic
    qualifiers: [plastic, large]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
  - when:
      it: Di vimini o legno
      en: Wicker or wood
    qualifiers: [wood]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
  - when:
      it: Piccolo o pieghevole
      en: Small or collapsible
    qualifiers: [small, fabric]
    keywords:
      it: [retina per bucato]
      en: [mesh laundry bag]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
