import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import Flag from "lucide-react-native/icons/flag";
import Folder from "lucide-react-native/icons/folder";
import FolderCheck from "lucide-react-native/icons/folder-check";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Heart from "lucide-react-native/icons/heart";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Inbox from "lucide-react-native/icons/inbox";
import Link from "lucide-react-native/icons/link";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import Video from "lucide-react-native/icons/video";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";

/** Imported one by one: the whole set would add over 200 kB. */
export const ICONS = {
  arrowDown: ArrowDown,
  arrowLeft: ArrowLeft,
  arrowUp: ArrowUp,
  ban: Ban,
  bell: Bell,
  camera: Camera,
  check: Check,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  alert: CircleAlert,
  more: Ellipsis,
  externalLink: ExternalLink,
  flag: Flag,
  folder: Folder,
  folderCheck: FolderCheck,
  folderPlus: FolderPlus,
  grip: GripVertical,
  heart: Heart,
  history: History,
  home: House,
  imagePlus: ImagePlus,
  inbox: Inbox,
  link: Link,
  logOut: LogOut,
  mail: Mail,
  mapPin: MapPin,
  pencil: Pencil,
  pin: Pin,
  play: Play,
  plus: Plus,
  search: Search,
  settings: Settings,
  share: Share,
  trash: Trash2,
  user: User,
  users: Users,
  video: Video,
  sound: Volume2,
  muted: VolumeX,
  wifiOff: WifiOff,
  close: X,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
} as const;

export type IconName = keyof typeof ICONS;
