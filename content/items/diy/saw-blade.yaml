name:
  it: Lama per sega
  en: Saw blade
synonyms:
  it: [punta del trapano]
  en: [drill bit]
keywords:
  it: [inserti per avvitatore, fresa]
  en: [router bit, hacksaw blade]
frequency: 1
cases:
  - when:
      it: Tascabile
      en: Pocket-size
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
  - when:
      it: Molti o grandi
      en: Many or large
    qualifiers: [large]
    keywords:
      it: [lama circolare, disco diamantato]
      en: [circular saw blade]
    streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: wood-metal-object
