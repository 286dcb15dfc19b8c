name:
  it: Ghirlanda
  en: Wreath
synonyms:
  it: [corona natalizia, corona di fiori]
  en: [garland, Christmas wreath]
frequency: 1
cases:
  - when:
      it: Artificiale
      en: Artificial
    qualifiers: [artificial, plastic]
    streamId: residual
    steps: [remove-decorations, check-no-battery]
    basis:
      principle: no-separate-collection
  - when:
      it: Di foglie e fiori veri
      en: Real leaves and flowers
    qualifiers: [natural]
    keywords:
      it: [corona d'alloro, vischio, agrifoglio, ramoscello d'ulivo]
      en: [mistletoe, holly, laurel wreath]
    streamId: organic
    steps:
      - it: Togli fil di ferro, spugna e nastri.
        en: Take out wire, foam and ribbons.
    basis:
      principle: leaves-flowers
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    keywords:
      it: [ghirlanda luminosa]
      en: [pre-lit wreath]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
