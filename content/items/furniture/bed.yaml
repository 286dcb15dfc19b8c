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
      it: [letto motorizzato]
      en: [adjustable bed]
    streamId: electricals
    steps: [unplug-wind-cable]
    homePickup: true
    basis:
      principle: electrical
