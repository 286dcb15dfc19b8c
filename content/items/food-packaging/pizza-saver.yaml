name:
  it: Treppiede della pizza
  en: Pizza saver
synonyms:
  it: [salvapizza, distanziatore della pizza]
  en: [pizza box tripod]
frequency: 1
cases:
  - streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: plastic-packaging
