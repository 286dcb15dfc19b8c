name:
  it: Incarto dell'uovo di Pasqua
  en: Easter egg wrapper
synonyms:
  it: [carta dell'uovo di Pasqua]
  en: [Easter egg foil]
keywords:
  it: [uovo di Pasqua, ovetto della sorpresa]
  en: [Easter egg, surprise egg capsule]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Togli nastro ed etichetta.
        en: Take off the ribbon and tag.
      - it: Aggiungi il bicchierino che regge l'uovo.
        en: Add the plastic cup that holds the egg.
    basis:
      principle: plastic-packaging
