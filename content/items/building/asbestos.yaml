name:
  it: Amianto
  en: Asbestos
synonyms:
  it: [eternit, cemento amianto]
  en: [Eternit, asbestos cement]
keywords:
  it: [coperture in eternit, fibrocemento, asbesto]
  en: [asbestos roofing, transite, vermiculite insulation]
frequency: 1
cases:
  - streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      source: ama-summary-2018
warnings:
  - it: Le sue fibre sono cancerogene se respirate. Non portarlo al centro di raccolta.
    en: Its fibres cause cancer when inhaled. Do not take it to a collection centre.
