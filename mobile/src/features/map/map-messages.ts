import { defineMessages } from '../../i18n/define-messages';

export const mapMessages = defineMessages({
  en: {
    label: 'Street map',
    loading: 'Loading the map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    enlarge: 'Enlarge the map',
    shrink: 'Shrink the map',
    failure: {
      tiles: 'The map did not load fully. Everything else still works.',
      webgl: 'This browser cannot draw the map, which needs WebGL. Everything else still works.',
      'expo-go':
        'Expo Go cannot draw the map, which needs a full build of the app. Everything else still works.',
    },
  },
  it: {
    label: 'Mappa stradale',
    loading: 'Carico la mappa',
    zoomIn: 'Aumenta lo zoom',
    zoomOut: 'Riduci lo zoom',
    enlarge: 'Allarga la mappa',
    shrink: 'Riduci la mappa',
    failure: {
      tiles: 'La mappa non si è caricata del tutto. Il resto funziona.',
      webgl: 'Questo browser non può mostrare la mappa: serve WebGL. Tutto il resto funziona.',
      'expo-go':
        'Expo Go non può mostrare la mappa: serve l’app completa. Tutto il resto funziona.',
    },
  },
});
