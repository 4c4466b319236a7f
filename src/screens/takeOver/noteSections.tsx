import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { TakeOverProposal } from '../../domain/takeOver/proposeTakeOver';
import type { IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';
import type { Tone } from '../../ui/theme/tokens';
import { describeNote, listSectionNotes, NOTE_SECTIONS, type NoteSection } from './describeNotes';

const SECTIONS: Record<NoteSection, { title: string; icon: IconSource; tone: Tone }> = {
  skipped: { title: 'Left for later', icon: Clock, tone: 'warning' },
  removed: { title: 'Removed', icon: Trash, tone: 'danger' },
  changed: { title: 'Changed', icon: Pencil, tone: 'warning' },
  kept: { title: 'Kept', icon: Check, tone: 'success' },
  untouched: { title: 'Kept, but not editable in this app', icon: Link, tone: 'neutral' },
};

export function createNoteSections(
  { data, notes }: TakeOverProposal,
  formatTime: (time: string) => string,
  retryAction?: { label: string; onPress: () => void },
): ListSection[] {
  return NOTE_SECTIONS.map((section) => {
    const { title, icon, tone } = SECTIONS[section];
    return createSection({
      title,
      action: section === 'skipped' ? retryAction : undefined,
      items: listSectionNotes(notes, section),
      renderRow: (note, position) => (
        <Row
          {...describeNote(data, note, formatTime)}
          leading={<IconTile icon={icon} tone={tone} />}
          position={position}
        />
      ),
    });
  });
}
