name:
  it: Lampada a olio
  en: Oil lamp
synonyms:
  it: [lume a petrolio]
  en: [paraffin lamp, kerosene lamp]
frequency: 1
cases:
  - when:
      it: Vuota, in vetro
      en: Empty, made of glass
    qualifiers: [empty, glass]
    streamId: residual
    steps:
      - it: Controlla che il serbatoio sia asciutto.
        en: Check that the tank is dry.
      - not-glass
    basis:
      principle: other-glass-ceramics
  - when:
      it: Vuota, in metallo
      en: Empty, made of metal
    qualifiers: [metal]
    streamId: bulky
    steps:
      - it: Controlla che il serbatoio sia asciutto.
        en: Check that the tank is dry.
    basis:
      principle: wood-metal-object
  - when:
      it: Con combustibile
      en: With fuel left
    qualifiers: [full]
    streamId: hazardous
    steps:
      - it: Tienila dritta e ben chiusa.
        en: Keep it upright and tightly closed.
      - never-drain
    basis:
      principle: household-chemicals
