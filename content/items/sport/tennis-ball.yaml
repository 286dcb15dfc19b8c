name:
  it: Pallina da tennis
  en: Tennis ball
synonyms:
  it: [pallina da padel, pallina da ping pong]
  en: [padel ball, table tennis ball]
keywords:
  it: [pallina, pallina da golf, volano]
  en: [golf ball, baseball, shuttlecock, hockey puck]
frequency: 2
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
