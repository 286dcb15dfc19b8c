name:
  it: Acquario
  en: Aquarium
synonyms:
  it: [terrario, boccia dei pesci]
  en: [fish tank, terrarium]
keywords:
  it: [tartarughiera, vaschetta dei pesci]
  en: [vivarium]
frequency: 1
cases:
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps:
      - drain-water
      - it: Togli pompa, luci e ghiaia.
        en: Take out the pump, lights and gravel.
      - tape-glass
    basis:
      principle: bulky-object
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    keywords:
      it: []
      en: [fishbowl]
    streamId: residual
    steps: [drain-water, wrap-sharp]
    basis:
      principle: other-glass-ceramics
parts:
  - name:
      it: Pompa, luci e riscaldatore
      en: Pump, lights and heater
    streamId: electricals
    basis:
      principle: electrical
warnings: [not-glass]
