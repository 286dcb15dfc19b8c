name:
  it: Copritermosifone
  en: Radiator cover
synonyms:
  it: [copricalorifero]
  en: [radiator cabinet]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws]
    homePickup: true
    basis:
      principle: bulky-object
