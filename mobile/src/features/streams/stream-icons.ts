import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { LucideIconData } from '@lucide/icons';
import Apple from '@lucide/icons/icons/apple';
import BatteryMedium from '@lucide/icons/icons/battery-medium';
import BottleWine from '@lucide/icons/icons/bottle-wine';
import BrickWall from '@lucide/icons/icons/brick-wall';
import Droplet from '@lucide/icons/icons/droplet';
import FlaskConical from '@lucide/icons/icons/flask-conical';
import Leaf from '@lucide/icons/icons/leaf';
import Milk from '@lucide/icons/icons/milk';
import Newspaper from '@lucide/icons/icons/newspaper';
import Phone from '@lucide/icons/icons/phone';
import Pill from '@lucide/icons/icons/pill';
import Plug from '@lucide/icons/icons/plug';
import Shirt from '@lucide/icons/icons/shirt';
import Sofa from '@lucide/icons/icons/sofa';
import Store from '@lucide/icons/icons/store';
import Trash from '@lucide/icons/icons/trash';

export const STREAM_ICONS: Record<StreamId, LucideIconData> = {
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
