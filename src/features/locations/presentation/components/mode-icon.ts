import type { Mode } from '@rightaway/contract';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';

export const MODE_ICONS: Readonly<Record<Mode, LucideIcon>> = {
  train: TrainFront,
  bus: BusFront,
  air: Plane,
};
