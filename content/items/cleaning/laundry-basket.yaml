name:
  it: Cesto della biancheria
  en: Laundry basket
synonyms:
  it: [portabiancheria, cesta dei panni]
  en: [laundry hamper, hamper]
frequency: 1
cases:
  - when:
      it: Rigido
      en: Rigid
    qualifiers: [plastic, large, wood]
    streamId: bulky
    steps: [empty]
    basis:
      principle: bulky-object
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
