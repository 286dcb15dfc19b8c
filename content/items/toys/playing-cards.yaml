name:
  it: Carte da gioco
  en: Playing cards
synonyms:
  it: [mazzo di carte]
  en: [deck of cards]
keywords:
  it: [carte napoletane, carte piacentine, tarocchi, carte Pokémon]
  en: [tarot cards, trading cards, Pokémon cards]
frequency: 1
cases:
  - when:
      it: Plastificate
      en: Plastic-coated
    qualifiers: [coated, plastic]
    streamId: residual
    steps:
      - it: "Strappane una: la pellicola si vede."
        en: "Tear one: any plastic film will show."
    basis:
      principle: unrecyclable-paper
  - when:
      it: Di solo cartoncino
      en: Plain card
    streamId: paper
    steps: [remove-packaging]
    basis:
      principle: clean-paper
