name:
  it: Tostapane
  en: Toaster
synonyms:
  it: [tostiera]
  en: [pop-up toaster]
keywords:
  it: [scaldabrioche]
  en: []
frequency: 1
cases:
  - streamId: electricals
    steps: [shake-out-crumbs, small-device-take-back]
    basis:
      source: weekend-february-2026
