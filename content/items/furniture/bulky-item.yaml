name:
  it: Rifiuto ingombrante
  en: Bulky item
synonyms:
  it: [ingombranti, oggetto voluminoso]
  en: [bulky waste, large item]
keywords:
  it: [sgombero cantina]
  en: [house clearance]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - dismantle-furniture
      - it: Se ha spina o batteria, è un rifiuto elettrico.
        en: If it has a plug or battery, it is electrical waste.
    homePickup: true
    basis:
      principle: bulky-object
