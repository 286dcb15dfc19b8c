name:
  it: Francobollo
  en: Postage stamp
synonyms:
  it: [affrancatura]
  en: [stamp]
frequency: 1
cases:
  - streamId: paper
    steps:
      - it: Può restare attaccato alla busta.
        en: It can stay on the envelope.
    basis:
      principle: clean-paper
