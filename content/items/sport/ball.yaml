name:
  it: Pallone
  en: Ball
synonyms:
  it: [palla, pallone da calcio]
  en: [football, soccer ball]
keywords:
  it: [Super Santos, pallone da basket, pallone da pallavolo, fitball]
  en: [basketball, volleyball, rugby ball, beach ball, exercise ball]
frequency: 2
cases:
  - streamId: residual
    steps: [deflate]
    basis:
      principle: plastic-object
warnings: [not-packaging]
