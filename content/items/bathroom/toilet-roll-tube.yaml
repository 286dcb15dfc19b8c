name:
  it: Rotolo di carta igienica finito
  en: Toilet roll tube
synonyms:
  it: [anima della carta igienica, tubo della carta igienica]
  en: [toilet paper roll, toilet paper tube]
keywords:
  it: [rotolo di carta igienica]
  en: [toilet roll, loo roll, paper towel roll]
frequency: 3
cases:
  - streamId: paper
    steps: [flatten]
    basis:
      principle: clean-paper
