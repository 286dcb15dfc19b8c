name:
  it: Gusci di frutta secca
  en: Nut shells
synonyms:
  it: [gusci di noce, bucce di castagna]
  en: [walnut shells, peanut shells]
keywords:
  it: [gusci, gusci di pistacchio, gusci di arachidi, gusci di nocciole, mallo, bruscolini]
  en: [nutshells, pistachio shells, chestnut skins, sunflower seed hulls]
frequency: 2
cases:
  - streamId: organic
    steps:
      - it: Raccoglili con bucce e torsoli.
        en: Collect them with peel and cores.
    basis:
      principle: kitchen-scraps
