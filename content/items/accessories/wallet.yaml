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
  - when:
      it: Con normale usura
      en: With ordinary wear
    qualifiers: [intact]
    streamId: clothes
    steps:
      - it: Togli documenti, carte e monete.
        en: Take out documents, cards and coins.
    basis:
      principle: textiles
  - when:
      it: A pezzi o con muffa
      en: Falling apart or mouldy
    qualifiers: [broken, dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
