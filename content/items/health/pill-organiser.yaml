name:
  it: Portapillole
  en: Pill organiser
synonyms:
  it: [pilloliera]
  en: [pill box, pill organizer]
keywords:
  it: [tagliapillole, frantumapillole]
  en: [pill cutter, pill crusher]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Controlla che non restino compresse.
        en: Check that no tablets are left.
    basis:
      principle: plastic-object
warnings: [not-packaging]
