name:
  it: Decoder
  en: Set-top box
synonyms:
  it: [decoder digitale terrestre, ricevitore satellitare]
  en: [cable box, satellite receiver]
keywords:
  it: [decoder Sky, Chromecast, Fire Stick, Apple TV, TV box, CAM]
  en: [Chromecast, streaming stick, Roku, Apple TV, DVR, PVR]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli la smart card ed esci dagli account.
        en: Remove the viewing card and sign out.
      - small-device-take-back
    basis:
      principle: electrical
