name:
  it: Sci
  en: Skis
synonyms:
  it: [snowboard, bastoncini da sci]
  en: [snowboard, ski poles]
keywords:
  it: [ciaspole, bastoncini da trekking]
  en: [snowshoes, trekking poles]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - donate
      - it: Lega insieme sci e bastoncini.
        en: Strap skis and poles together.
    basis:
      principle: bulky-object
