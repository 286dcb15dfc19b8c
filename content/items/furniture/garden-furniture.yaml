name:
  it: Mobili da giardino
  en: Garden furniture
synonyms:
  it: [arredo da esterno, mobili da balcone]
  en: [patio furniture, outdoor furniture]
keywords:
  it: [tavolo da giardino, sedia da giardino, dondolo, salottino in rattan, mobili in vimini]
  en: [patio table, lawn chair, porch swing, rattan furniture, wicker furniture, picnic table]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-tie-shut, donate]
    homePickup: true
    basis:
      source: centres-accept-2022
