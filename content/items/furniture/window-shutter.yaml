name:
  it: Persiana
  en: Window shutter
synonyms:
  it: [imposta, scuri]
  en: [shutter]
keywords:
  it: [scuretto]
  en: [louvre]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws]
    homePickup: true
    basis:
      principle: bulky-object
