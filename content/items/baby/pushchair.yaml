name:
  it: Passeggino
  en: Pushchair
synonyms:
  it: [carrozzina]
  en: [stroller, pram, buggy]
keywords:
  it: [navicella, passeggino gemellare, trio]
  en: [baby carriage, carrycot]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate, fold-and-tie]
    homePickup: true
    basis:
      principle: bulky-object
