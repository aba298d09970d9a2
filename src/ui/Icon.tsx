import AudioLines from "lucide-react-native/icons/audio-lines";
import Bookmark from "lucide-react-native/icons/bookmark";
import ChartLine from "lucide-react-native/icons/chart-line";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import Ear from "lucide-react-native/icons/ear";
import FileText from "lucide-react-native/icons/file-text";
import Gauge from "lucide-react-native/icons/gauge";
import Hand from "lucide-react-native/icons/hand";
import History from "lucide-react-native/icons/history";
import Info from "lucide-react-native/icons/info";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Minus from "lucide-react-native/icons/minus";
import Moon from "lucide-react-native/icons/moon";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SearchX from "lucide-react-native/icons/search-x";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Smartphone from "lucide-react-native/icons/smartphone";
import Table from "lucide-react-native/icons/table";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { useTheme } from "./theme";
import { type ColorName, SIZES } from "./tokens";

/** Imported one by one, because the package's index adds 2 MB to the bundle. */
const ICONS = {
  back: ChevronLeft,
  check: Check,
  checked: CircleCheck,
  close: X,
  delete: Trash,
  document: FileText,
  edit: Pencil,
  export: Download,
  exposure: Ear,
  forward: ChevronRight,
  gauge: Gauge,
  graph: ChartLine,
  hand: Hand,
  history: History,
  info: Info,
  meter: AudioLines,
  microphone: Mic,
  microphoneOff: MicOff,
  minus: Minus,
  night: Moon,
  notFound: SearchX,
  offline: WifiOff,
  pause: Pause,
  phone: Smartphone,
  play: Play,
  plus: Plus,
  reset: RotateCcw,
  safe: ShieldCheck,
  save: Bookmark,
  settings: SlidersHorizontal,
  share: Share,
  spectrum: ChartNoAxesColumn,
  table: Table,
  timer: Timer,
  unchecked: Circle,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** A band colour; overrides `tone`. */
  color?: string;
}

export const Icon = memo(function Icon({ name, size = SIZES.icon, tone = "text", color }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return <Glyph size={size} color={color ?? colors[tone]} aria-hidden />;
});
