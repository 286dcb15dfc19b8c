name:
  it: Giradischi
  en: Record player
synonyms:
  it: [piatto per vinili]
  en: [turntable]
keywords:
  it: [mangiadischi, jukebox]
  en: [jukebox]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Blocca il braccio e avvolgi il cavo.
        en: Secure the arm and wind up the cable.
      - donate
    basis:
      principle: electrical
