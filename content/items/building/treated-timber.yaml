name:
  it: Traversina ferroviaria
  en: Railway sleeper
synonyms:
  it: [legno catramato]
  en: [railroad tie, creosoted wood]
keywords:
  it: [legno al creosoto, legno trattato in autoclave]
  en: [pressure treated wood]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Non tagliare e non bruciare.
        en: Do not saw or burn it.
    basis:
      principle: no-known-route
