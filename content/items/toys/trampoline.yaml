name:
  it: Tappeto elastico
  en: Trampoline
synonyms:
  it: [trampolino]
  en: [rebounder]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - take-apart
      - it: "Sgancia le molle con cautela: sono in tensione."
        en: "Unhook the springs with care: they are under tension."
    homePickup: true
    basis:
      principle: bulky-object
