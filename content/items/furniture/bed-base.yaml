name:
  it: Rete del letto
  en: Bed base
synonyms:
  it: [rete a doghe, doghe]
  en: [slatted base, box spring]
keywords:
  it: [rete matrimoniale, rete a molle, rete ortopedica]
  en: [bed slats, bed springs, boxspring]
frequency: 1
cases:
  - when:
      it: Senza motore
      en: With no motor
    qualifiers: [manual]
    streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      source: riciclacasa-2021
  - when:
      it: Con motore elettrico
      en: With an electric motor
    qualifiers: [electric]
    keywords:
      it: [rete motorizzata]
      en: [motorised bed base]
    streamId: electricals
    steps: [unplug-wind-cable]
    homePickup: true
    basis:
      principle: electrical
