name:
  it: Vasetto di vetro
  en: Glass jar
synonyms:
  it: [barattolo di vetro, vasetto della marmellata, vasetto del sugo]
  en: [jam jar, sauce jar]
keywords:
  it: [vasetto della Nutella, vasetto del miele, Bormioli, vasetto dei sottaceti, vasetto del pesto, barattolo per conserve, vasetto degli omogeneizzati]
  en: [mason jar, honey jar, pickle jar, canning jar]
frequency: 3
cases:
  - streamId: glass
    steps:
      - it: Svuota e svita il coperchio.
        en: Empty it and unscrew the lid.
    basis:
      source: glass-campaign-2023
parts: [metal-lid]
