name:
  it: Occhiali
  en: Glasses
synonyms:
  it: [occhiali da vista, occhiali da sole, montatura]
  en: [spectacles, eyeglasses, sunglasses]
keywords:
  it: [lenti degli occhiali, occhiali da lettura]
  en: [reading glasses, eyeglass lenses, spectacle frames, prescription glasses]
frequency: 1
cases:
  - when:
      it: Senza elettronica
      en: Without electronics
    streamId: residual
    steps:
      - it: Se sono integri, puoi donarli.
        en: If they are intact, you can donate them.
      - it: Se le lenti sono rotte, avvolgile.
        en: If the lenses are broken, wrap them.
    basis:
      source: spectacles-2025
  - when:
      it: Smart, con batteria
      en: Smart, with a battery
    qualifiers: [electric]
    keywords:
      it: [occhiali smart]
      en: [smart glasses]
    streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      source: spectacles-2025
warnings: [not-glass]
