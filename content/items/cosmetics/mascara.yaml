name:
  it: Mascara
  en: Mascara
synonyms:
  it: [rimmel]
  en: [mascara tube]
keywords:
  it: [eyeliner, gel per sopracciglia]
  en: [eyeliner, mascara wand, brow gel]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
parts:
  - name:
      it: Scovolino
      en: Wand
    streamId: residual
    basis:
      principle: no-separate-collection
