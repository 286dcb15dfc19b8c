name:
  it: Coperta elettrica
  en: Electric blanket
synonyms:
  it: [termocoperta, scaldaletto, termoforo]
  en: [heated blanket, heating pad]
keywords:
  it: [Scaldasonno, scaldapiedi elettrico, scaldino elettrico, cuscino termico elettrico]
  en: [heated mattress pad, foot warmer, heated throw]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Piega insieme al cavo e al comando.
        en: Fold it up with its cable and control.
    basis:
      principle: electrical
warnings:
  - it: Non va nei cassonetti degli abiti.
    en: It does not go in the clothes bins.
