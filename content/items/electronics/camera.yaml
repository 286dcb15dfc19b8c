name:
  it: Macchina fotografica
  en: Camera
synonyms:
  it: [fotocamera]
  en: [digital camera]
keywords:
  it: [reflex, flash, obiettivo autofocus, fotocamera usa e getta]
  en: [DSLR, camera flash, camera lens, disposable camera]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli scheda di memoria o rullino.
        en: Take out the memory card or film.
      - remove-batteries
      - small-device-take-back
    basis:
      principle: electrical
parts: [batteries]
