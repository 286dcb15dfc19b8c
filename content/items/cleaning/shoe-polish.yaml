name:
  it: Lucido da scarpe
  en: Shoe polish
synonyms:
  it: [crema per scarpe, cera per scarpe]
  en: [boot polish, shoe cream]
keywords:
  it: [grasso per cuoio, tintura per scarpe]
  en: [dubbin, leather conditioner, shoe dye]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: household-chemicals
  - when:
      it: Scatoletta o tubetto vuoti
      en: Empty tin or tube
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: steel-packaging
