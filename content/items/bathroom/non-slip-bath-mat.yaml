name:
  it: Tappetino antiscivolo
  en: Non-slip bath mat
synonyms:
  it: [tappetino per doccia, tappetino per vasca]
  en: [shower mat, rubber bath mat]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: plastic-object
warnings: [not-packaging]
