name:
  it: Tergivetro
  en: Squeegee
synonyms:
  it: [tiracqua, lavavetri a mano]
  en: [window wiper]
frequency: 1
cases:
  - streamId: residual
    steps: [no-need-to-dismantle]
    basis:
      principle: plastic-object
warnings: [not-packaging]
