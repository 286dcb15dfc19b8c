name:
  it: Lampadina a incandescenza
  en: Incandescent bulb
synonyms:
  it: [lampadina tradizionale, lampadina al tungsteno]
  en: [tungsten bulb, incandescent light bulb]
keywords:
  it: [lampadina del forno]
  en: [oven bulb, traditional bulb]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-bulb]
    basis:
      source: ecolamp-bulb-types
warnings:
  - not-glass
  - it: Le LED a filamento le somigliano, ma sono rifiuti elettrici.
    en: Filament-style LEDs look alike but are electrical waste.
