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
  - streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [motor-is-electrical]
