name:
  it: Animale morto
  en: Dead animal
synonyms:
  it: [carcassa di animale]
  en: [animal carcass, dead pet]
keywords:
  it: [cane morto, gatto morto, topo morto, piccione morto, uccello morto, gabbiano morto, pesce rosso morto]
  en: [dead bird, dead mouse, dead rat, dead cat, dead dog, roadkill]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Non toccarlo a mani nude.
        en: Do not touch it with bare hands.
      - it: Se è il tuo animale, chiama prima il veterinario.
        en: If it is your pet, call your vet first.
    basis:
      principle: no-known-route
