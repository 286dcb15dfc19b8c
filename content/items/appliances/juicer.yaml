name:
  it: Centrifuga per succhi
  en: Juicer
synonyms:
  it: [estrattore di succo, spremiagrumi elettrico]
  en: [juice extractor, electric citrus press]
keywords:
  it: [centrifuga, estrattore, passapomodoro elettrico]
  en: [slow juicer, electric lemon squeezer]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, unplug-wind-cable]
    basis:
      source: weekend-february-2026
