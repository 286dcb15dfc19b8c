name:
  it: Passamaneria
  en: Sewing trim
synonyms:
  it: [fettuccia, merletto]
  en: [haberdashery, lace trim]
keywords:
  it: [pizzo, elastico da sarta, toppa, nappa, sbieco]
  en: [sewing elastic, iron-on patch, tassel, bias binding]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
