name:
  it: Biscotti e snack
  en: Biscuits and snacks
synonyms:
  it: [biscotti, cracker]
  en: [biscuits, crackers]
keywords:
  it: [fette biscottate, grissini, taralli, patatine, pop corn, salatini, gallette]
  en: [cookies, breadsticks, crisps, potato chips, popcorn, pretzels]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      source: ama-organic
