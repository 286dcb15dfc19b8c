name:
  it: Tubetto di crema
  en: Cream tube
synonyms:
  it: [tubetto di cosmetici]
  en: [cosmetic tube, lotion tube]
keywords:
  it: [crema per le mani, crema depilatoria, crema da barba]
  en: [hand cream, hair removal cream]
frequency: 2
cases:
  - when:
      it: Tubetto vuoto
      en: Empty tube
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
warnings:
  - it: Se è una pomata medicinale non finita, va con i farmaci.
    en: An unfinished medicated ointment goes with medicines.
