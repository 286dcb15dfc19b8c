name:
  it: Tergivetro
  en: Squeegee
synonyms:
  it: [tiracqua, lavavetri a mano]
  en: [window wiper]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
