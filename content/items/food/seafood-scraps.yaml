name:
  it: Scarti di crostacei e molluschi
  en: Seafood scraps
synonyms:
  it: [crostacei, gusci di gamberi]
  en: [seafood, prawn shells]
keywords:
  it: [gamberi, scampi, granchio, aragosta, carapace, calamari, polpo, seppia]
  en: [shrimp, crab shells, lobster, squid, octopus]
frequency: 2
cases:
  - streamId: organic
    steps: [drain, tie-bag-odour]
    basis:
      source: cic-2017
