name:
  it: Piastrina antizanzare
  en: Mosquito mat
synonyms:
  it: [piastrine per zanzare]
  en: [mosquito repellent tablet]
keywords:
  it: [piastrine Vape]
  en: []
frequency: 2
cases:
  - when:
      it: Piastrina esaurita
      en: Used-up mat
    qualifiers: [empty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Nuova, o ricarica con liquido
      en: Unused, or refill with liquid
    qualifiers: [full]
    keywords:
      it: [ricarica liquida antizanzare]
      en: [liquid mosquito refill]
    streamId: hazardous
    steps: [keep-closed, away-from-children-pets]
    basis:
      principle: household-chemicals
  - when:
      it: Apparecchio a spina
      en: Plug-in unit
    qualifiers: [electric]
    keywords:
      it: [fornelletto antizanzare, elettroemanatore]
      en: [mosquito plug-in]
    streamId: electricals
    steps:
      - it: Togli la piastrina o la ricarica.
        en: Take out the mat or refill.
    basis:
      principle: electrical
