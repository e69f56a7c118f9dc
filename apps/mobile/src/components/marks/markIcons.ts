// The icons that a mark can have, by their lucide names.
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Brain from 'lucide-react-native/icons/brain';
import Bug from 'lucide-react-native/icons/bug';
import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import Sigma from 'lucide-react-native/icons/sigma';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { IMPORTANT_MARK } from '../../features/marks/markActions';

export const MARK_ICONS = new Map<string, LucideIcon>([
  ['flag', Flag],
  ['bookmark', Bookmark],
  ['heart', Heart],
  ['flame', Flame],
  ['zap', Zap],
  ['target', Target],
  ['lightbulb', Lightbulb],
  ['brain', Brain],
  ['circle-question-mark', CircleQuestionMark],
  ['triangle-alert', TriangleAlert],
  ['clock', Clock],
  ['repeat', Repeat],
  ['eye', Eye],
  ['check', Check],
  ['bug', Bug],
  ['puzzle', Puzzle],
  ['calculator', Calculator],
  ['sigma', Sigma],
  ['flask-conical', FlaskConical],
  ['book-open', BookOpen],
  ['pencil', Pencil],
  ['message-circle', MessageCircle],
  ['graduation-cap', GraduationCap],
  ['trophy', Trophy],
]);

/** A newer version of the app may have synced an icon that this one lacks. */
export function markIcon(name: string): LucideIcon {
  return name === IMPORTANT_MARK.icon ? Star : (MARK_ICONS.get(name) ?? Flag);
}
