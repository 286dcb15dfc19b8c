lookupUrl: https://www.amaroma.it/it/servizi/calendario-svuotamento-contenitori
rows:
  - { streamId: organic, method: street-bin }
  - { streamId: paper, method: street-bin }
  - { streamId: plastic-metal, method: street-bin }
  - { streamId: residual, method: street-bin }
  - { streamId: glass, method: street-bell }
  - { streamId: bulky, method: on-request }
sources:
  - ama-door-to-door
  - home-pickup-2023
