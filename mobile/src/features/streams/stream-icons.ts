import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Plug from 'lucide-react-native/icons/plug';
import Shirt from 'lucide-react-native/icons/shirt';
import Sofa from 'lucide-react-native/icons/sofa';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';

export const STREAM_ICONS: Record<StreamId, LucideIcon> = {
  paper: Newspaper,
  'plastic-metal': Milk,
  glass: BottleWine,
  organic: Apple,
  residual: Trash,
  bulky: Sofa,
  batteries: BatteryMedium,
  medicines: Pill,
  electricals: Plug,
  hazardous: FlaskConical,
  oil: Droplet,
  clothes: Shirt,
  garden: Leaf,
  rubble: BrickWall,
  'back-to-seller': Store,
  'ask-ama': Phone,
};
