name:
  it: Munizioni
  en: Ammunition
synonyms:
  it: [cartucce da caccia, armi]
  en: [bullets, firearm]
keywords:
  it: [proiettili, fucile, pistola, polvere da sparo, esplosivi, residuato bellico, bomba]
  en: [gun, shotgun shells, gunpowder, explosives, weapons, ammo]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: "Non spostarle: chiama Polizia o Carabinieri."
        en: "Do not move them: call the police."
      - it: Se temi che possano esplodere, allontanati e chiama il 112.
        en: If you fear an explosion, move away and call 112.
    basis:
      principle: no-known-route
warnings:
  - it: Non portarle mai a un centro di raccolta.
    en: Never take them to a collection centre.
