name:
  it: Portafoglio
  en: Wallet
synonyms:
  it: [portafogli, portamonete, borsellino]
  en: [billfold, coin purse]
keywords:
  it: [portatessere]
  en: [card holder]
frequency: 1
cases:
  - streamId: clothes
    steps:
      - it: Togli documenti, carte e monete.
        en: Take out documents, cards and coins.
    basis:
      principle: textiles
warnings: [ruined-textile]
