name:
  it: Aspirapolvere
  en: Vacuum cleaner
synonyms:
  it: [scopa elettrica, aspirabriciole]
  en: [hoover, vacuum]
keywords:
  it: [Folletto, Dyson, bidone aspiratutto, aspiraliquidi, battitappeto]
  en: [Dyson, Dustbuster, shop vac, cordless vacuum]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli il sacchetto o svuota il serbatoio.
        en: Remove the bag or empty the dust bin.
      - remove-batteries
    basis:
      source: weekend-february-2026
parts: [batteries]
