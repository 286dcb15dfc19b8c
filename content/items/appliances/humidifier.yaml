name:
  it: Umidificatore elettrico
  en: Humidifier
synonyms:
  it: [umidificatore, diffusore a ultrasuoni]
  en: [electric aroma diffuser]
keywords:
  it: [vaporizzatore, diffusore di aromi elettrico]
  en: [vaporiser, mist maker, essential oil diffuser]
frequency: 1
cases:
  - streamId: electricals
    steps: [drain-water, small-device-take-back]
    basis:
      source: weekend-february-2026
