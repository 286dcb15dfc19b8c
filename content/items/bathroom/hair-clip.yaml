name:
  it: Fermaglio per capelli
  en: Hair clip
synonyms:
  it: [fermacapelli, molletta per capelli]
  en: [barrette, hair slide]
keywords:
  it: [forcina, mollettone per capelli, cerchietto, bigodino, becco d'oca, accessori per capelli]
  en: [hairpin, bobby pin, hair grip, headband, hair roller, curlers]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
