name:
  it: Cuffie audio
  en: Headphones
synonyms:
  it: [auricolari, cuffiette, cuffie]
  en: [earphones, earbuds, headset]
keywords:
  it: [AirPods, auricolari Bluetooth, cuffie wireless, vivavoce]
  en: [AirPods, wireless earbuds, Bluetooth headset]
frequency: 2
cases:
  - streamId: electricals
    steps:
      - it: Se c'è, consegna anche la custodia di ricarica.
        en: Hand in any charging case too.
      - small-device-take-back
    basis:
      principle: electrical
warnings:
  - it: "Quelle senza fili hanno una batteria: nei cassonetti può causare incendi."
    en: Wireless ones hold a battery, which can start a fire in a bin.
