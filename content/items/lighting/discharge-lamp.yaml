name:
  it: Lampada a scarica
  en: Discharge lamp
synonyms:
  it: [lampada al sodio, lampada a vapori di mercurio]
  en: [sodium lamp, mercury vapour lamp]
keywords:
  it: [ioduri metallici, lampada UV, lampada abbronzante, lampada germicida, lampada del proiettore]
  en: [HID bulb, metal halide, UV bulb, tanning lamp, black light, projector bulb]
frequency: 1
cases:
  - streamId: electricals
    steps: [keep-bulb-intact]
    basis:
      principle: electrical
warnings: [mercury-lamp]
