name:
  it: Mazza da baseball
  en: Baseball bat
synonyms:
  it: [mazza da golf, bastone da hockey]
  en: [golf club, hockey stick]
keywords:
  it: [stecca da biliardo, attrezzatura sportiva, sacca da golf, arco da tiro, articoli sportivi]
  en: [cricket bat, pool cue, sports equipment, golf bag, archery bow, putter]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
