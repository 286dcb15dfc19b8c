name:
  it: Termostato
  en: Thermostat
synonyms:
  it: [cronotermostato]
  en: [heating programmer]
keywords:
  it: [valvola termostatica smart, contabilizzatore di calore]
  en: [smart thermostat, Nest]
frequency: 1
cases:
  - when:
      it: Elettrico o a pile
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [mains-off, remove-batteries]
    basis:
      principle: electrical
  - when:
      it: Vecchio, con ampolla di mercurio
      en: Old, with a mercury bulb
    keywords:
      it: [termostato a mercurio]
      en: [mercury thermostat, mercury switch]
    streamId: ask-ama
    steps:
      - it: Non rompere l'ampolla di vetro.
        en: Do not break the glass bulb.
    basis:
      principle: no-known-route
parts: [batteries]
