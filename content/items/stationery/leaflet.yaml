name:
  it: Volantino
  en: Leaflet
synonyms:
  it: [dépliant, opuscolo, brochure]
  en: [flyer, brochure, junk mail]
keywords:
  it: [pubblicità, pieghevole, buono sconto, programma di sala]
  en: [pamphlet, advertising, coupon, booklet, circular]
frequency: 3
cases:
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      source: paginebianche-guide
