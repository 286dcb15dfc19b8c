name:
  it: Benzina
  en: Petrol
synonyms:
  it: [carburante, gasolio, miscela]
  en: [gasoline, diesel, fuel]
keywords:
  it: [diesel, nafta]
  en: [two-stroke mix, heating oil]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Tienila chiusa in una tanica per carburanti.
        en: Keep it sealed in a fuel can.
    basis:
      principle: no-known-route
warnings: [flammable-product, never-drain]
