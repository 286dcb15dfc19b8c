name:
  it: Letto
  en: Bed
synonyms:
  it: [letto matrimoniale, letto singolo, struttura del letto]
  en: [bed frame, double bed, single bed]
keywords:
  it: [letto a castello, letto contenitore, letto a soppalco, testiera, testata del letto, sommier]
  en: [bunk bed, headboard, footboard, bedstead, divan]
frequency: 1
cases:
  - streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [motor-is-electrical]
