name:
  it: Gazebo
  en: Gazebo
synonyms:
  it: [pergola]
  en: [pergola]
keywords:
  it: [pergolato, pergotenda]
  en: [marquee]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - dismantle-furniture
      - it: Lega i pali in un fascio.
        en: Tie the poles into a bundle.
    homePickup: true
    basis:
      principle: bulky-object
