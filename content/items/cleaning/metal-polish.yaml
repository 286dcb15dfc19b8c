name:
  it: Lucido per metalli
  en: Metal polish
synonyms:
  it: [lucidante per argento]
  en: [silver polish, brass polish]
keywords:
  it: [Sidol, Argentil]
  en: [Brasso, jewellery cleaner]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [never-drain]
