import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Monitor from 'lucide-react-native/icons/monitor';
import Toilet from 'lucide-react-native/icons/toilet';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { Group, RoomType } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';

/** How the Groups tab shows each room type. */
export const ROOM_TYPE_STYLES: Record<RoomType, { icon: IconSource; sectionTitle: string }> = {
  privateOffice: { icon: Briefcase, sectionTitle: 'Private offices' },
  openOffice: { icon: Monitor, sectionTitle: 'Open offices' },
  conferenceRoom: { icon: Users, sectionTitle: 'Conference rooms' },
  classroom: { icon: GraduationCap, sectionTitle: 'Classrooms' },
  corridor: { icon: Footprints, sectionTitle: 'Corridors' },
  stairwell: { icon: ArrowUpDown, sectionTitle: 'Stairwells' },
  restroom: { icon: Toilet, sectionTitle: 'Restrooms' },
  storage: { icon: Archive, sectionTitle: 'Storage' },
  warehouseAisle: { icon: Warehouse, sectionTitle: 'Warehouse aisles' },
  outdoor: { icon: Trees, sectionTitle: 'Outdoor' },
  other: { icon: LampCeiling, sectionTitle: 'Other spaces' },
};

export function getRoomIcon({ roomType }: Group): IconSource {
  return ROOM_TYPE_STYLES[roomType ?? 'other'].icon;
}
