name:
  it: Credenza
  en: Sideboard
synonyms:
  it: [madia, vetrinetta]
  en: [buffet, display cabinet]
keywords:
  it: [cristalliera, vetrina, mobile bar, angoliera, dispensa]
  en: [hutch, china cabinet, credenza]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, protect-glass-panels]
    homePickup: true
    basis:
      source: centres-accept-2022
