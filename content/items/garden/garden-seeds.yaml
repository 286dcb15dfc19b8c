name:
  it: Sementi
  en: Garden seeds
synonyms:
  it: [semi da piantare]
  en: [grass seed]
keywords:
  it: [semi per prato]
  en: [flower seeds]
frequency: 1
cases:
  - when:
      it: Non trattate
      en: Untreated
    qualifiers: [natural]
    streamId: organic
    steps: [remove-packaging]
    basis:
      principle: leaves-flowers
  - when:
      it: Trattate con fitofarmaci
      en: Treated with pesticide
    keywords:
      it: [semi conciati]
      en: [treated seeds]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
