name:
  it: Guaina liquida
  en: Waterproofing compound
synonyms:
  it: [catrame, bitume]
  en: [tar, bitumen]
keywords:
  it: [catramina, pece, idrorepellente per muri]
  en: [driveway sealer, roof coating, concrete sealer]
frequency: 1
cases:
  - streamId: hazardous
    steps: [keep-closed, carry-upright]
    basis:
      principle: household-chemicals
