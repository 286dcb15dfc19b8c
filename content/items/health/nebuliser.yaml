name:
  it: Apparecchio per aerosol
  en: Nebuliser
synonyms:
  it: [aerosol, macchinetta dell'aerosol]
  en: [nebulizer]
keywords:
  it: [nebulizzatore per aerosolterapia]
  en: []
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Stacca tubo, ampolla e mascherina.
        en: Detach the tube, chamber and mask.
      - small-device-take-back
    basis:
      principle: electrical
parts:
  - name:
      it: Tubo, ampolla e mascherina
      en: Tube, chamber and mask
    streamId: residual
    basis:
      principle: plastic-object
