name:
  it: Occhiali
  en: Glasses
synonyms:
  it: [occhiali da vista, occhiali da sole, montatura]
  en: [spectacles, eyeglasses, sunglasses]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Se sono integri, puoi donarli.
        en: If they are intact, you can donate them.
      - it: Se le lenti sono rotte, avvolgile.
        en: If the lenses are broken, wrap them.
    basis:
      source: spectacles-2025
warnings:
  - not-glass
  - it: Gli occhiali smart sono rifiuti elettrici.
    en: Smart glasses are electrical waste.
