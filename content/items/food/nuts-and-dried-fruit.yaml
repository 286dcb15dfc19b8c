name:
  it: Frutta secca
  en: Nuts and dried fruit
synonyms:
  it: [frutta disidratata]
  en: [dried fruit, nuts]
keywords:
  it: [noci, mandorle, nocciole, arachidi, noccioline, pistacchi, pinoli, castagne, datteri, uvetta, canditi]
  en: [walnuts, almonds, hazelnuts, peanuts, cashews, chestnuts, dates, raisins]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
