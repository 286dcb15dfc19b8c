name:
  it: Tubetto del dentifricio
  en: Toothpaste tube
synonyms:
  it: [dentifricio, pasta dentifricia]
  en: [toothpaste]
keywords:
  it: [adesivo per dentiere, Kukident, Mentadent]
  en: [denture adhesive, Colgate]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - it: Spremi fino in fondo.
        en: Squeeze out the last of it.
    basis:
      principle: plastic-packaging
parts: [card-box]
warnings: [leftover-is-residual]
