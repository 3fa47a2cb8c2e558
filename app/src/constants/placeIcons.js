import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus-front';
import Area from 'lucide-react-native/icons/circle-dashed';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import Train from 'lucide-react-native/icons/train-front';
import Metro from 'lucide-react-native/icons/tram-front';

const ICONS = {
  airport: Plane,
  station: Train,
  metro: Metro,
  bus: Bus,
  business: Building,
  landmark: Landmark,
  town: Signpost,
};

export const iconOfPlace = ({ kind, match }) => (match === 'area' ? Area : (ICONS[kind] ?? MapPin));
