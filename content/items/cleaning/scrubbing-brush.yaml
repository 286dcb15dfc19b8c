name:
  it: Spazzola per le pulizie
  en: Scrubbing brush
synonyms:
  it: [bruschino]
  en: [scrub brush, cleaning brush]
keywords:
  it: [spazzola per piatti, spazzola per scarpe, spazzola per abiti, scovolino, scopetta]
  en: [dish brush, shoe brush, clothes brush, bottle brush, nail brush]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
