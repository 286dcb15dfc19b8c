name:
  it: Purificatore d'aria
  en: Air purifier
synonyms:
  it: [depuratore d'aria, ionizzatore]
  en: [air cleaner, ioniser]
keywords:
  it: [ozonizzatore, sanificatore]
  en: [ozone generator]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli il filtro.
        en: Take out the filter.
      - unplug-wind-cable
    basis:
      principle: electrical
parts:
  - name:
      it: Filtro
      en: Filter
    streamId: residual
    basis:
      principle: no-separate-collection
