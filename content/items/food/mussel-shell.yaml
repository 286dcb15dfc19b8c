name:
  it: Gusci di cozze e vongole
  en: Mussel and clam shells
synonyms:
  it: [gusci di molluschi, gusci di cozze, gusci di vongole]
  en: [mussel shells, clam shells, oyster shells]
keywords:
  it: [cozze, vongole, ostriche, telline, frutti di mare, capesante, gusci di lumache, molluschi, lumache]
  en: [shellfish, mussels, clams, oysters, scallops, snail shells]
frequency: 2
cases:
  - streamId: organic
    steps: [drain, tie-bag-odour]
    basis:
      principle: kitchen-scraps
warnings:
  - it: "Non abbiamo trovato una regola di AMA per questi gusci: se sono molti, chiedi al numero 800 867 035."
    en: "We found no AMA rule for these shells: for a large amount, ask on 800 867 035."
