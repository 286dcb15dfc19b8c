import '@expo/metro-runtime';
import { getApiUrl } from '@dove-va/mobile/src/platform/api-url';
import { Root } from '@dove-va/mobile/src/root';
import { createServices } from '@dove-va/mobile/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { selectStandIns } from './stand-ins/select-stand-ins';

const standIns = selectStandIns(process.env.EXPO_PUBLIC_STAND_INS);

async function loadServices() {
  return { ...(await createServices(getApiUrl())), ...standIns };
}

function StandInApp() {
  return <Root storage={AsyncStorage} loadServices={loadServices} />;
}

registerRootComponent(StandInApp);
