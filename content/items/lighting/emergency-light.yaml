name:
  it: Lampada d'emergenza
  en: Emergency light
synonyms:
  it: [luce di emergenza, lampada ricaricabile]
  en: [rechargeable lamp]
keywords:
  it: [luce con sensore]
  en: [exit sign, sensor light]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, remove-batteries]
    basis:
      principle: electrical
parts: [batteries]
warnings: [built-in-battery]
