name:
  it: Sacco da boxe
  en: Punchbag
synonyms:
  it: [punching ball]
  en: [punching bag]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Sgancia catene e supporto.
        en: Unhook the chains and bracket.
    basis:
      principle: bulky-object
